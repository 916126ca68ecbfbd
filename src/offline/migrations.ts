import type { Migrations } from './sql';

/** The one database of tracks, areas and cached records. */
export const MAIN_MIGRATIONS: Migrations = [
  // 1
  [
    `CREATE TABLE records (
      reference TEXT PRIMARY KEY,
      province_code TEXT, municipality_code TEXT, sector TEXT, polygon INTEGER, parcel INTEGER,
      parcel_class TEXT NOT NULL,
      full_reference TEXT, municipality TEXT, place_name TEXT, official_address TEXT,
      land_use_code TEXT, land_use_name TEXT, area_m2 REAL,
      fetched_at INTEGER NOT NULL,
      last_use INTEGER NOT NULL,
      west REAL, south REAL, east REAL, north REAL,
      geometry TEXT
    )`,
    'CREATE INDEX records_by_use ON records (last_use)',
    'CREATE TABLE land_uses (reference TEXT PRIMARY KEY, code TEXT NOT NULL, name TEXT NOT NULL)',
    `CREATE TABLE areas (
      id TEXT PRIMARY KEY,
      province_code TEXT NOT NULL,
      municipality_code TEXT NOT NULL UNIQUE,
      municipality_name TEXT NOT NULL,
      west REAL NOT NULL, south REAL NOT NULL, east REAL NOT NULL, north REAL NOT NULL,
      status TEXT NOT NULL,
      failure TEXT,
      bytes INTEGER NOT NULL,
      wanted_zoom INTEGER, imagery_zoom INTEGER,
      copy TEXT, source_updated INTEGER, downloaded_at INTEGER,
      draft TEXT, draft_updated INTEGER, draft_bytes INTEGER NOT NULL
    )`,
    `CREATE TABLE area_tiles (
      area_id TEXT NOT NULL REFERENCES areas (id) ON DELETE CASCADE,
      z INTEGER NOT NULL, x INTEGER NOT NULL, y INTEGER NOT NULL,
      file_path TEXT NOT NULL,
      bytes INTEGER NOT NULL,
      PRIMARY KEY (area_id, z, x, y)
    ) WITHOUT ROWID`,
    'CREATE TABLE leftovers (id INTEGER PRIMARY KEY, kind TEXT NOT NULL, name TEXT NOT NULL, zoom INTEGER)',
    `CREATE TABLE tracks (
      id TEXT PRIMARY KEY,
      name TEXT,
      state TEXT NOT NULL,
      started_at INTEGER NOT NULL, ended_at INTEGER,
      distance_m REAL NOT NULL, duration_s INTEGER NOT NULL,
      sketch TEXT, metres_by_ground TEXT
    )`,
    `CREATE TABLE track_points (
      track_id TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
      seq INTEGER NOT NULL, segment INTEGER NOT NULL,
      lat REAL NOT NULL, lon REAL NOT NULL, alt_m REAL, accuracy_m REAL NOT NULL,
      time INTEGER NOT NULL,
      ground TEXT NOT NULL,
      step_m REAL NOT NULL,
      PRIMARY KEY (track_id, seq)
    ) WITHOUT ROWID`,
  ],
];

/** Each downloaded copy of an area, and the cache of cells fetched online. */
export const PARCEL_MIGRATIONS: Migrations = [
  // 1
  [
    // The geometry goes last, so reading a row's box does not load it.
    `CREATE TABLE parcels (
      id INTEGER PRIMARY KEY,
      reference TEXT NOT NULL, polygon INTEGER, parcel INTEGER, parcel_class TEXT NOT NULL,
      area_m2 REAL NOT NULL,
      vertices INTEGER NOT NULL,
      west REAL NOT NULL, south REAL NOT NULL, east REAL NOT NULL, north REAL NOT NULL,
      geometry TEXT NOT NULL
    )`,
    'CREATE INDEX parcels_by_reference ON parcels (reference)',
    'CREATE TABLE cells (cell INTEGER NOT NULL, parcel_id INTEGER NOT NULL, PRIMARY KEY (cell, parcel_id)) WITHOUT ROWID',
    'CREATE TABLE fetched_cells (cell INTEGER PRIMARY KEY, fetched_at INTEGER NOT NULL)',
  ],
];
