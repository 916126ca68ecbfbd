import uuid from 'react-native-uuid';
import { stopIfCancelled } from '../../lib/cancellation';
import { PARCEL_BYTES_PER_ZIP_BYTE, RESERVED_BYTES } from '../../lib/downloadSize';
import { Failure, kindOf } from '../../lib/failure';
import { officeOf } from '../../lib/provinces';
import type { Area } from '../../offline/areas';
import type { TileIndex } from '../../offline/areaTiles';
import type { CadastreClient, Municipality } from '../../ports/cadastre';
import type { Device } from '../../ports/device';
import type { AreaLibrary } from './areaLibrary';
import type { FetchImagery } from './imagery';

export type Stage = 'finding' | 'fetching' | 'importing' | 'imagery';

export interface Attempt {
  signal: AbortSignal;
  onProgress(stage: Stage, share: number): void;
}

interface Dependencies {
  cadastre: CadastreClient;
  device: Device;
  areas: AreaLibrary;
  tileIndex: TileIndex;
  fetchImagery: FetchImagery;
}

/** Builds a new copy of an area beside the old one, and switches to it in one write. */
export function createAreaBuilder({
  cadastre,
  device,
  areas,
  tileIndex,
  fetchImagery,
}: Dependencies) {
  async function requireRoom(bytes = 0) {
    if ((await device.freeBytes()) < bytes + RESERVED_BYTES) {
      throw new Failure('diskFull');
    }
  }

  async function importParcels(
    id: string,
    municipality: Municipality,
    attempt: Attempt,
  ): Promise<string> {
    const draft = `area-${uuid.v4()}`;
    await areas.update(id, () => ({ draft, draftUpdated: null }));
    await areas.sweep();
    const file = await areas.openDraft(draft);
    attempt.onProgress('fetching', 0);
    await file.importBatches(insertBatch =>
      cadastre.downloadParcels(municipality, {
        ...attempt,
        onSize: zipBytes => requireRoom(zipBytes * (1 + PARCEL_BYTES_PER_ZIP_BYTE)),
        async onBatch(parcels) {
          await requireRoom();
          await insertBatch(parcels);
        },
      }),
    );
    await areas.update(id, () => ({ draftUpdated: municipality.updated }));
    return draft;
  }

  async function bytesUsed(id: string, files: (string | null)[]) {
    let bytes = await tileIndex.bytesOf(id);
    for (const name of files) {
      bytes += name ? await (await areas.openDraft(name)).bytes() : 0;
    }
    return bytes;
  }

  async function build(
    { id, municipalityCode, wantedZoom, draft, draftUpdated }: Area,
    attempt: Attempt,
  ) {
    const { signal, onProgress } = attempt;
    onProgress('finding', 0);
    // An old order to remove tiles must not run after new ones are stored.
    await areas.sweep();
    await areas.update(id, area => (area.copy ? {} : { status: 'downloading' }));

    const listed = await cadastre.municipalitiesOf(officeOf(municipalityCode), signal);
    const municipality = listed.find(({ code }) => code === municipalityCode);
    if (!municipality) {
      throw new Failure('notListed');
    }
    const copy =
      draft && draftUpdated === municipality.updated
        ? draft
        : await importParcels(id, municipality, attempt);

    if (wantedZoom) {
      await fetchImagery({
        areaId: id,
        bounds: municipality.bounds,
        maxZoom: wantedZoom,
        signal,
        requireRoom,
        onProgress: share => onProgress('imagery', share),
      });
    }

    const bounds = (await (await areas.openCopy(copy)).bounds()) ?? municipality.bounds;
    const bytes = await bytesUsed(id, [copy]);
    stopIfCancelled(signal);
    await areas.update(id, () => ({
      copy,
      bounds,
      bytes,
      imageryZoom: wantedZoom,
      sourceUpdated: municipality.updated,
      downloadedAt: Date.now(),
      status: 'ready',
      failure: null,
      draft: null,
      draftUpdated: null,
      draftBytes: 0,
    }));
  }

  /** Half an import is of no use to a retry. Whole parcels and tiles are, and take up space. */
  async function keepFinishedWork(id: string) {
    await areas.update(id, area => (area.draftUpdated ? {} : { draft: null }));
    const { copy = null, draft = null } = areas.find(id) ?? {};
    const bytes = await bytesUsed(id, [copy, draft]);
    await areas.update(id, area => ({ draftBytes: bytes - area.bytes }));
  }

  return async function buildArea(area: Area, attempt: Attempt): Promise<void> {
    try {
      await build(area, attempt);
    } catch (error) {
      // SQLite and the file system each word a full disk in their own way.
      const cause =
        kindOf(error) === 'storage'
          ? await requireRoom().then(
              () => error,
              (full: unknown) => full,
            )
          : error;
      await keepFinishedWork(area.id).catch(() => {});
      throw cause;
    } finally {
      await areas.sweep().catch(() => {});
    }
  };
}

export type BuildArea = ReturnType<typeof createAreaBuilder>;
