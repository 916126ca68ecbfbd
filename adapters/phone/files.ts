import {
  CachesDirectoryPath,
  downloadFile,
  moveFile,
  read,
  stat,
  stopDownload,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import uuid from 'react-native-uuid';
import { stopIfCancelled } from '../../src/lib/cancellation';
import { Failure } from '../../src/lib/failure';
import type { Files } from '../../src/ports/files';
import { makeFolder, removePath } from './folders';

const PROGRESS_EVERY_MS = 250;
/** Longer than the caller's watchdog, which names the cause. */
const NATIVE_TIMEOUT_MS = 60_000;

// Each file has a folder, so that removing it also removes its abandoned attempts.
const folderOf = (name: string) => `${CachesDirectoryPath}/scratch/${name}`;
const pathOf = (name: string) => `${folderOf(name)}/whole`;

export const files: Files = {
  async download(name, { url, headers, signal, onProgress }) {
    await makeFolder(folderOf(name));
    stopIfCancelled(signal);
    // A cancelled download may write once more, so no two attempts share a path.
    const attempt = `${folderOf(name)}/${uuid.v4()}`;
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: attempt,
      // Keeps the zip out of the HTTP cache that holds map tiles.
      headers: { ...headers, 'Cache-Control': 'no-store' },
      connectionTimeout: NATIVE_TIMEOUT_MS,
      readTimeout: NATIVE_TIMEOUT_MS,
      progressInterval: PROGRESS_EVERY_MS,
      progress: ({ bytesWritten, contentLength }) => {
        if (!signal.aborted) {
          onProgress(bytesWritten, contentLength > 0 ? contentLength : null);
        }
      },
    });
    signal.addEventListener('abort', () => stopDownload(jobId));
    const { statusCode } = await promise.catch((error: unknown) => {
      throw new Failure(/ENOSPC/.test(String(error)) ? 'diskFull' : 'unreachable', error);
    });
    if (statusCode === 200) {
      await moveFile(attempt, pathOf(name));
    }
    return statusCode;
  },

  size: async name => (await stat(pathOf(name))).size,

  read: async (name, position, length) =>
    toByteArray(await read(pathOf(name), length, position, 'base64')),

  remove: name => removePath(folderOf(name)),
};
