import { fillTemplate } from '../../src/lib/tiles';

// Each contract maps a title to a check, so that Jest and the browser tests can both run it.

const rejects = promise =>
  promise.then(
    () => false,
    () => true,
  );

export const DATABASES_CONTRACT = {
  async 'keeps text, numbers and nulls through a close'(databases, expect) {
    const row = {
      words: "Cañada'); DROP TABLE t; --",
      number: 1799350000000,
      real: -4.8413963,
      missing: null,
    };
    const first = await databases.open('kept');
    await first.batch([
      ['CREATE TABLE t (words TEXT, number INTEGER, real REAL, missing TEXT)'],
      ['INSERT INTO t VALUES (?, ?, ?, ?)', Object.values(row)],
    ]);
    await first.close();
    expect(await rejects(first.query('SELECT 1'))).toBe(true);
    expect(
      await (await databases.open('kept')).query('SELECT * FROM t WHERE real < ?', [-4.8]),
    ).toEqual([row]);
  },

  async 'undoes a whole batch, version included, when one statement fails'(databases, expect) {
    const database = await databases.open('undone');
    await database.batch([
      ['CREATE TABLE a (id INTEGER PRIMARY KEY)'],
      ['CREATE TABLE b (id REFERENCES a (id))'],
    ]);
    expect(
      await rejects(
        database.batch([
          ['INSERT INTO a VALUES (1)'],
          ['PRAGMA user_version = 4'],
          ['INSERT INTO b VALUES (2)'],
        ]),
      ),
    ).toBe(true);
    expect(await database.query('SELECT * FROM a')).toEqual([]);
    expect(await database.query('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
  },

  async 'removes a database, even twice'(databases, expect) {
    const database = await databases.open('removed');
    await Promise.all([database.batch([['CREATE TABLE t (id)']]), database.close()]);
    await databases.remove('removed');
    await databases.remove('removed');
    expect(await rejects((await databases.open('removed')).query('SELECT * FROM t'))).toBe(true);
  },
};

export const TILE_STORE_CONTRACT = {
  async 'serves each tile at its template, until its level or area is removed'(
    { store, read },
    expect,
  ) {
    const [low, high] = [
      { z: 15, x: 1, y: 2 },
      { z: 16, x: 3, y: 4 },
    ];
    const held = () =>
      Promise.all(
        [
          ['a', low],
          ['a', high],
          ['ab', low],
        ].map(([area, tile]) => read(area, tile)),
      );
    await store.put('a', low, new Uint8Array([9]));
    expect(await store.put('a', low, new Uint8Array([255, 1]))).toMatch(
      new RegExp(fillTemplate('^a/{z}/{x}/{y}', low)),
    );
    await store.put('a', high, new Uint8Array([2]));
    await store.put('ab', low, new Uint8Array([3]));
    expect(await held()).toEqual([[255, 1], [2], [3]]);
    await store.remove('a', 16);
    expect(await held()).toEqual([[255, 1], null, [3]]);
    await store.remove('a');
    await store.remove('a');
    expect(await held()).toEqual([null, null, [3]]);
  },
};

const request = (path, onProgress = () => {}) => ({
  url: `https://files.example/${path}`,
  headers: {},
  signal: new AbortController().signal,
  onProgress,
});

/** Behind it, /found gives the bytes 0, 200, 2, 3; /missing gives 404; and anything else fails. */
export const FILES_CONTRACT = {
  async 'downloads a file, reads it in slices and removes it'(files, expect) {
    const progress = [];
    expect(
      await files.download(
        'a',
        request('found', (...figures) => progress.push(figures)),
      ),
    ).toBe(200);
    expect(progress.at(-1)).toEqual([4, 4]);
    expect(await files.size('a')).toBe(4);
    expect([...(await files.read('a', 1, 2))]).toEqual([200, 2]);
    await files.remove('a');
    await files.remove('a');
    expect(await rejects(files.size('a'))).toBe(true);
  },

  async 'reports a 404 as its status, and a lost connection as unreachable'(files, expect) {
    expect(await files.download('b', request('missing'))).toBe(404);
    expect(await rejects(files.size('b'))).toBe(true);
    await expect(files.download('b', request('lost'))).rejects.toMatchObject({
      kind: 'unreachable',
    });
  },
};

export async function serveContractFiles(url) {
  if (url.endsWith('found')) {
    return new Response(new Uint8Array([0, 200, 2, 3]), { headers: { 'content-length': '4' } });
  }
  return url.endsWith('missing')
    ? new Response(null, { status: 404 })
    : Promise.reject(new Error('reset'));
}

export const meetsContract = (contract, create) =>
  Object.entries(contract).forEach(([title, check]) => test(title, () => check(create(), expect)));
