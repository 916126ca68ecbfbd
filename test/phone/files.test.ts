import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import * as nativeFs from '@dr.pogodin/react-native-fs';
import { createMunicipalityDownloader } from '../../adapters/catastro/municipalityDownload';
import { files } from '../../adapters/phone/files';
import { tileStore } from '../../adapters/phone/tileStore';
import { fillTemplate } from '../../src/lib/tiles';
import {
  FILES_CONTRACT,
  meetsContract,
  serveContractFiles,
  TILE_STORE_CONTRACT,
} from '../support/contracts';
import { signal } from '../support/scratch';
import { fastForward } from '../support/world';

// As strict as either platform: no moving over a file, and no unlinking what is not there.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  const root = fs.mkdtempSync(`${require('node:os').tmpdir()}/vereda-`);
  return {
    CachesDirectoryPath: root,
    DocumentDirectoryPath: root,
    exists: async path => fs.existsSync(path),
    mkdir: jest.fn(async path => fs.mkdirSync(path, { recursive: true })),
    unlink: async path => fs.rmSync(path, { recursive: true }),
    stat: async path => fs.statSync(path),
    read: async (path, length, position, encoding) =>
      fs.readFileSync(path).toString(encoding, position, position + length),
    writeFile: async (path, text, encoding) => fs.writeFileSync(path, text, encoding),
    async moveFile(from, to) {
      fs.linkSync(from, to);
      fs.unlinkSync(from);
    },
    downloadFile: jest.fn(),
    stopDownload: jest.fn(),
  };
});

const downloadsBy = work =>
  nativeFs.downloadFile.mockImplementation(options => ({ jobId: 7, promise: work(options) }));

beforeEach(() =>
  downloadsBy(async ({ fromUrl, toFile, progress }) => {
    const response = await serveContractFiles(fromUrl);
    if (response.ok) {
      writeFileSync(toFile, Buffer.from(await response.arrayBuffer()));
      progress({ bytesWritten: 4, contentLength: 4 });
    }
    return { statusCode: response.status };
  }),
);
afterAll(() => rmSync(nativeFs.CachesDirectoryPath, { recursive: true }));

meetsContract(FILES_CONTRACT, () => files);

meetsContract(TILE_STORE_CONTRACT, () => ({
  store: tileStore,
  read(area, tile) {
    const path = fillTemplate(tileStore.urlTemplate(area), tile).replace('file://', '');
    return existsSync(path) ? [...readFileSync(path)] : null;
  },
}));

test('imagery is kept out of iOS backups', async () => {
  await tileStore.put('c', { z: 1, x: 1, y: 1 }, new Uint8Array(1));
  expect(nativeFs.mkdir).toHaveBeenLastCalledWith(expect.stringContaining('/c/1/1'), {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test.each([
  ['never settles, as on iOS', 'stalled', () => new Promise(() => {})],
  [
    'resolves as 200 with no file, as on a full iPhone',
    undefined,
    async () => ({ statusCode: 200 }),
  ],
  [
    'runs out of space on Android',
    'diskFull',
    () => Promise.reject(new Error('write failed: ENOSPC')),
  ],
])('a download that %s fails, is stopped and leaves nothing', async (_, kind, work) => {
  jest.useFakeTimers();
  nativeFs.stopDownload.mockClear();
  downloadsBy(work);
  const { downloadParcels } = createMunicipalityDownloader(files, {}, ['files.example']);
  const error = await fastForward(
    downloadParcels({ link: 'http://files.example/a.zip' }, { signal }),
  ).catch(thrown => thrown);
  expect([error.kind, error.code]).toEqual(kind ? [kind, undefined] : [undefined, 'ENOENT']);
  expect(nativeFs.stopDownload).toHaveBeenCalledWith(7);
  expect(readdirSync(`${nativeFs.CachesDirectoryPath}/scratch`)).not.toContain('parcels.zip');
});
