import { createMemoryFiles } from '../../dev/phone/memoryFiles';
import { boundsAround } from '../../src/lib/geo';
import { covers } from '../../src/lib/outline';
import { fillTemplate } from '../../src/lib/tiles';
import { createFixedCadastre } from '../stand-ins/fixedCadastre';
import { createMemoryTileStore } from '../stand-ins/memoryTileStore';
import { createSqliteDatabases } from '../stand-ins/sqliteDatabases';
import {
  DATABASES_CONTRACT,
  FILES_CONTRACT,
  meetsContract,
  serveContractFiles,
  TILE_STORE_CONTRACT,
} from '../support/contracts';
import { at, numbered, ROAD } from '../support/land';
import { scratchFolder, signal } from '../support/scratch';
import { createWorld } from '../support/world';

describe('the tests’ SQLite', () => {
  meetsContract(DATABASES_CONTRACT, () => createSqliteDatabases(scratchFolder()));

  test.each([
    'SELECT TRUE',
    "SELECT json_valid('1')",
    'SELECT (1, 2) = (1, 2)',
    'SELECT rank() OVER ()',
  ])('refuses %s, as Android 7 does', async sql => {
    await expect(
      (await createSqliteDatabases(scratchFolder()).open('a')).query(sql),
    ).rejects.toThrow('old phone');
  });
});

describe('files in memory', () =>
  meetsContract(FILES_CONTRACT, () => createMemoryFiles(serveContractFiles)));

describe('tiles in memory', () =>
  meetsContract(TILE_STORE_CONTRACT, () => {
    const tiles = new Map();
    const store = createMemoryTileStore(tiles);
    const bytesAt = url => tiles.get(url.replace('memory://', ''));
    return {
      store,
      read: (area, tile, bytes = bytesAt(fillTemplate(store.urlTemplate(area), tile))) =>
        bytes ? [...bytes] : null,
    };
  }));

describe.each([
  ['the fixed cadastre', createFixedCadastre],
  ['the real cadastre client', () => createWorld().newPorts().cadastre],
])('%s', (_, create) => {
  test('leads from a point to a reference, a record and an outline', async () => {
    const cadastre = create();
    const { reference } = await cadastre.referenceAt(at(1, 50), signal);
    expect(reference).toBe(ROAD.reference);
    expect(await cadastre.detailsOf(reference, signal)).toMatchObject({
      placeName: 'El Camino',
      municipalityCode: '28079',
    });
    expect(
      (await cadastre.piecesOf(reference, signal)).map(piece => covers(piece.outline, at(1, 50))),
    ).toEqual([true]);
    expect(await cadastre.parcelsIn(boundsAround(at(1, 50), 5), signal)).toContainEqual(
      expect.objectContaining({ reference }),
    );
  });

  test('gives empty answers where nothing is', async () => {
    const cadastre = create();
    expect(await cadastre.referenceAt(at(9000, 0), signal)).toEqual({ kind: 'none' });
    expect(await cadastre.detailsOf(numbered(999), signal)).toBeNull();
    expect(await cadastre.piecesOf(numbered(999), signal)).toEqual([]);
    expect(await cadastre.parcelsIn(boundsAround(at(9000, 0), 5), signal)).toEqual([]);
  });

  test('rejects a cancelled call', () =>
    expect(create().referenceAt(at(1, 50), AbortSignal.abort())).rejects.toMatchObject({
      kind: 'cancelled',
    }));
});
