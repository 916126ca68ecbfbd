import type { Position } from '../lib/geo';
import type { MetresByGround, TrackPoint } from '../lib/track';
import type { Database, Statement } from '../ports/database';
import { insertRows } from './sql';

interface TrackFigures {
  id: string;
  startedAt: number;
  distanceM: number;
  durationS: number;
}

export interface OpenTrack extends TrackFigures {
  state: 'recording' | 'paused';
}

export interface SavedTrack extends TrackFigures {
  name: string;
  endedAt: number;
  /** Kept with the track, so that a list reads no points. */
  sketch: Position[][];
  metresByGround: MetresByGround;
}

type SavedRow = Omit<SavedTrack, 'sketch' | 'metresByGround'> & {
  sketch: string;
  metresByGround: string;
};

const FIGURES = 'id, started_at AS startedAt, distance_m AS distanceM, duration_s AS durationS';
const PAGE_POINTS = 2000;

export function createTrackStore(database: Database) {
  const run = (...statement: Statement) => database.batch([statement]);

  return {
    begin: (track: OpenTrack) =>
      run(
        'INSERT INTO tracks (id, state, started_at, distance_m, duration_s) VALUES (?, ?, ?, 0, 0)',
        [track.id, track.state, track.startedAt],
      ),

    advance: (track: OpenTrack, points: TrackPoint[]) =>
      database.batch([
        ...insertRows(
          'INSERT INTO track_points',
          points.map(point => [
            track.id,
            point.seq,
            point.segment,
            point.latitude,
            point.longitude,
            point.altM,
            point.accuracyM,
            point.time,
            point.ground,
            point.stepM,
          ]),
        ),
        [
          'UPDATE tracks SET state = ?, distance_m = ?, duration_s = ? WHERE id = ?',
          [track.state, track.distanceM, Math.floor(track.durationS), track.id],
        ],
      ]),

    finish: (id: string, ending: Omit<SavedTrack, keyof TrackFigures>) =>
      run(
        "UPDATE tracks SET state = 'saved', name = ?, ended_at = ?, sketch = ?, metres_by_ground = ? WHERE id = ?",
        [
          ending.name,
          ending.endedAt,
          JSON.stringify(ending.sketch),
          JSON.stringify(ending.metresByGround),
          id,
        ],
      ),

    rename: (id: string, name: string) =>
      run('UPDATE tracks SET name = ? WHERE id = ?', [name, id]),

    remove: (id: string) => run('DELETE FROM tracks WHERE id = ?', [id]),

    async unfinished(): Promise<OpenTrack | undefined> {
      const [row] = await database.query<OpenTrack>(
        `SELECT ${FIGURES}, state FROM tracks WHERE state <> 'saved'`,
      );
      return row;
    },

    async saved(): Promise<SavedTrack[]> {
      const rows = await database.query<SavedRow>(
        `SELECT ${FIGURES}, name, ended_at AS endedAt, sketch, metres_by_ground AS metresByGround
         FROM tracks WHERE state = 'saved' ORDER BY started_at DESC`,
      );
      return rows.map(row => ({
        ...row,
        sketch: JSON.parse(row.sketch),
        metresByGround: JSON.parse(row.metresByGround),
      }));
    },

    /** In pages, since each answer crosses to JavaScript in one piece. */
    async pointsOf(id: string): Promise<TrackPoint[]> {
      const points: TrackPoint[] = [];
      let page: TrackPoint[];
      do {
        page = await database.query<TrackPoint>(
          `SELECT seq, segment, lat AS latitude, lon AS longitude, alt_m AS altM,
             accuracy_m AS accuracyM, time, ground, step_m AS stepM
           FROM track_points WHERE track_id = ? AND seq > ? ORDER BY seq LIMIT ${PAGE_POINTS}`,
          [id, points.at(-1)?.seq ?? -1],
        );
        points.push(...page);
      } while (page.length === PAGE_POINTS);
      return points;
    },
  };
}

export type TrackStore = ReturnType<typeof createTrackStore>;
