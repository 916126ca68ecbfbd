import { withDeadline } from '../../src/lib/cancellation';
import { Failure } from '../../src/lib/failure';
import type { CadastreClient, ParcelDownload } from '../../src/ports/cadastre';
import type { Files } from '../../src/ports/files';
import { checkStatus, startsWith } from '../http';
import { readParcelArchive } from './parcelArchive';
import { spellingsOf } from './zipLinks';

const SCRATCH_FILE = 'parcels.zip';
const LARGEST_ZIP_BYTES = 200e6;
const STALL_MS = 30_000;

export function createMunicipalityDownloader(
  files: Files,
  headers: Record<string, string>,
  allowedHosts: string[],
): Pick<CadastreClient, 'downloadParcels' | 'clearDownload'> {
  const clearDownload = () => files.remove(SCRATCH_FILE);

  /** Resolves with the zip's size. */
  async function fetchZip(link: string, download: ParcelDownload): Promise<number> {
    for (const url of spellingsOf(link, allowedHosts)) {
      await clearDownload();
      const size = await tryAddress(url, download);
      if (size) {
        return size;
      }
    }
    throw new Failure('notZip');
  }

  /** Null when no zip lives there: a wrong path gives a web page, with status 200. */
  async function tryAddress(url: string, { signal, onSize, onProgress }: ParcelDownload) {
    let roomCheck: Promise<void> | undefined;
    async function approve(bytes: number, isWholeSize: boolean) {
      if (bytes > LARGEST_ZIP_BYTES) {
        throw new Failure('tooLarge', 'zip');
      }
      if (isWholeSize) {
        await (roomCheck ??= onSize(bytes));
      }
    }

    const status = await withDeadline(
      { ms: STALL_MS, failure: 'stalled', signal },
      (stopped, restartClock) =>
        new Promise<number>((resolve, reject) => {
          const report = (received: number, total: number | null) => {
            restartClock();
            approve(Math.max(received, total ?? 0), total !== null).catch(reject);
            onProgress('fetching', total ? received / total : 0);
          };
          files
            .download(SCRATCH_FILE, { url, headers, signal: stopped, onProgress: report })
            .then(resolve, reject);
        }),
    );
    if (status === 404) {
      return null;
    }
    checkStatus(status);
    const size = await files.size(SCRATCH_FILE);
    if (size < 2 || !startsWith(await files.read(SCRATCH_FILE, 0, 2), 'PK')) {
      return null;
    }
    await approve(size, true);
    return size;
  }

  return {
    clearDownload,
    async downloadParcels({ link }, download) {
      try {
        const size = await fetchZip(link, download);
        await readParcelArchive(
          { size, read: (position, length) => files.read(SCRATCH_FILE, position, length) },
          download,
        );
      } finally {
        await clearDownload();
      }
    },
  };
}
