import pLimit from 'p-limit';
import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import { findRefusal, type Refusal } from '../../lib/downloadSize';
import { isConnectionFailure, kindOf } from '../../lib/failure';
import { provinceOf } from '../../lib/provinces';
import type { Area } from '../../offline/areas';
import type { Municipality } from '../../ports/cadastre';
import type { Device } from '../../ports/device';
import type { WakeLock } from '../wakeLock';
import type { BuildArea, Stage } from './areaBuilder';
import { type AreaLibrary, stoppedBy } from './areaLibrary';

export interface Download {
  areaId: string;
  mayUseMobileData: boolean;
  stage: Stage | 'waiting';
  percent: number;
}

interface Dependencies {
  device: Device;
  areas: AreaLibrary;
  buildArea: BuildArea;
  wakeLock: WakeLock;
}

const newArea = ({ code, name, bounds }: Municipality, wantedZoom: number | null): Area => ({
  id: uuid.v4(),
  provinceCode: provinceOf(code)?.code ?? '',
  municipalityCode: code,
  name,
  bounds,
  status: 'queued',
  failure: 'interrupted',
  bytes: 0,
  wantedZoom,
  imageryZoom: null,
  copy: null,
  sourceUpdated: null,
  downloadedAt: null,
  draft: null,
  draftUpdated: null,
  draftBytes: 0,
});

/** Runs downloads one after another, while the app is in front and the connection is allowed. */
export function createDownloadQueue({ device, areas, buildArea, wakeLock }: Dependencies) {
  const store = createStore<Download[]>(() => []);
  const oneOrderAtATime = pLimit(1);
  let running: {
    areaId: string;
    stopper: AbortController;
    leftApp: boolean;
    ended?: Promise<void>;
  } | null = null;

  const queued = (areaId: string) => store.getState().find(download => download.areaId === areaId);
  const dequeue = (areaId: string) =>
    store.setState(
      store.getState().filter(download => download.areaId !== areaId),
      true,
    );
  const amend = (areaId: string, changes: Partial<Download>) =>
    store.setState(
      store
        .getState()
        .map(download => (download.areaId === areaId ? { ...download, ...changes } : download)),
      true,
    );
  const mayConnect = (download: Download) =>
    download.mayUseMobileData || device.connection.getState() !== 'metered';

  function advance() {
    if (running) {
      const download = queued(running.areaId);
      running.leftApp ||= device.presence.getState() === 'background';
      if (download && download.stage !== 'importing' && !mayConnect(download)) {
        running.stopper.abort();
      }
      return;
    }
    const next = store.getState().find(mayConnect);
    const area = next && areas.find(next.areaId);
    if (
      area &&
      device.presence.getState() === 'foreground' &&
      device.connection.getState() !== 'offline'
    ) {
      running = { areaId: area.id, stopper: new AbortController(), leftApp: false };
      running.ended = run(area, running);
    }
  }
  device.connection.subscribe(advance);
  device.presence.subscribe(advance);

  async function run(area: Area, attempt: NonNullable<typeof running>) {
    const letSleep = wakeLock.hold();
    try {
      await buildArea(area, {
        signal: attempt.stopper.signal,
        onProgress(stage, share) {
          const percent = Math.floor(share * 100);
          const before = queued(area.id);
          if (stage !== before?.stage || percent !== before.percent) {
            amend(area.id, { stage, percent });
            advance();
          }
        },
      });
      dequeue(area.id);
    } catch (error) {
      const failure = kindOf(error);
      // The system drops connections behind the user's back; that is a pause, not a failure.
      if (attempt.stopper.signal.aborted || (attempt.leftApp && isConnectionFailure(failure))) {
        amend(area.id, { stage: 'waiting', percent: 0 });
      } else {
        await areas
          .update(area.id, latest => stoppedBy(latest, failure))
          .catch(() => areas.showFailure(area.id, failure));
        dequeue(area.id);
      }
    }
    running = null;
    advance();
    letSleep();
  }

  async function halt(areaId: string) {
    dequeue(areaId);
    if (running?.areaId === areaId) {
      running.stopper.abort();
      await running.ended;
    }
  }

  async function enqueue(
    areaId: string,
    mayUseMobileData: boolean,
    changesTo = (_: Area): Partial<Area> => ({}),
  ) {
    await halt(areaId);
    // The failure is written first and cleared by success, so that a crash leaves it standing.
    await areas.update(areaId, area => ({
      ...changesTo(area),
      failure: 'interrupted',
      status: area.copy ? area.status : 'queued',
    }));
    store.setState(
      [...store.getState(), { areaId, mayUseMobileData, stage: 'waiting', percent: 0 }],
      true,
    );
    advance();
  }

  const areaFor = ({ code }: Municipality) =>
    areas.store.getState().find(area => area.municipalityCode === code);

  return {
    store,

    async findRefusal(municipality: Municipality, zoom: number | null): Promise<Refusal | null> {
      const heldZoom = areaFor(municipality)?.imageryZoom ?? null;
      return findRefusal({ bounds: municipality.bounds, zoom, heldZoom }, await device.freeBytes());
    },

    /** For a municipality already held, this is a refresh that may add imagery. */
    start: (municipality: Municipality, zoom: number | null, mayUseMobileData: boolean) =>
      oneOrderAtATime(async () => {
        const existing = areaFor(municipality);
        const area = existing ?? newArea(municipality, zoom);
        if (!existing) {
          await areas.add(area);
        }
        await enqueue(area.id, mayUseMobileData, ({ imageryZoom }) => ({
          wantedZoom: Math.max(zoom ?? 0, imageryZoom ?? 0) || null,
        }));
      }),

    /** Refreshes a finished area, or retries a failed one. */
    restart: (areaId: string, mayUseMobileData: boolean) =>
      oneOrderAtATime(() => enqueue(areaId, mayUseMobileData)),

    allowMobileData(areaId: string) {
      amend(areaId, { mayUseMobileData: true });
      advance();
    },

    /** Goes back to what there was before: the old copy, or nothing. */
    cancel: (areaId: string) =>
      oneOrderAtATime(async () => {
        await halt(areaId);
        await (areas.find(areaId)?.copy
          ? areas.update(areaId, area => ({
              failure: null,
              draft: null,
              draftUpdated: null,
              draftBytes: 0,
              wantedZoom: area.imageryZoom,
            }))
          : areas.remove(areaId));
        await areas.sweep();
      }),

    remove: (areaId: string) =>
      oneOrderAtATime(async () => {
        await halt(areaId);
        await areas.remove(areaId);
        await areas.sweep();
      }),
  };
}
