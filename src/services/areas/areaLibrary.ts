import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { Failure, type FailureKind } from '../../lib/failure';
import type { Area, AreaStore } from '../../offline/areas';
import { openParcelFile, type ParcelFile } from '../../offline/parcelFile';
import type { Databases } from '../../ports/database';
import type { TileStore } from '../../ports/tiles';

export type AnsweringArea = Area & { copy: string; sourceUpdated: number };

const isAnswering = (area: Area): area is AnsweringArea => area.copy !== null;

/** An area with a copy keeps its status through a refresh, since that copy goes on answering. */
export const stoppedBy = (area: Area, failure: FailureKind): Partial<Area> => ({
  failure,
  status: area.copy ? area.status : 'failed',
});

interface Dependencies {
  store: AreaStore;
  databases: Databases;
  tileStore: TileStore;
}

/** The downloaded areas and the files behind them. */
export async function openAreaLibrary({ store: rows, databases, tileStore }: Dependencies) {
  // A download writes its failure before it starts, so one cut short needs no write to show it.
  const initial = (await rows.list()).map(area =>
    area.failure ? { ...area, ...stoppedBy(area, area.failure) } : area,
  );
  const store = createStore<Area[]>(() => initial);
  const publish = (areas: Area[]) => store.setState(areas, true);
  const find = (id: string) => store.getState().find(area => area.id === id);
  const openFiles = new Map<string, Promise<ParcelFile>>();
  const inOrder = pLimit(1);
  const oneSweep = pLimit(1);

  async function openFile(name: string): Promise<ParcelFile> {
    // Opening creates the file, and a late reader must not bring back one that was deleted.
    if (!store.getState().some(area => area.copy === name || area.draft === name)) {
      throw new Failure('storage', 'The area was replaced');
    }
    const opening = openFiles.get(name) ?? openParcelFile(databases, name);
    openFiles.set(name, opening);
    return opening.catch(error => {
      openFiles.delete(name);
      throw error;
    });
  }

  async function removeDatabase(name: string) {
    const file = await openFiles.get(name)?.catch(() => null);
    openFiles.delete(name);
    await file?.database.close();
    await databases.remove(name);
  }

  const sweep = () =>
    oneSweep(async () => {
      for (const { id, kind, name, zoom } of await rows.leftovers()) {
        await (kind === 'database'
          ? removeDatabase(name)
          : tileStore.remove(name, zoom ?? undefined));
        await rows.forgetLeftover(id);
      }
    });

  // What cannot be removed now stays listed for the next sweep.
  sweep().catch(() => {});

  return {
    store,
    find,
    sweep,
    answering: () => store.getState().filter(isAnswering),
    openDraft: openFile,

    async openCopy(name: string): Promise<ParcelFile> {
      const file = await openFile(name);
      if (file.isEmpty()) {
        throw new Failure('storage', 'The parcels of a downloaded area are missing');
      }
      return file;
    },

    add: (area: Area) =>
      inOrder(async () => {
        await rows.add(area);
        publish([...store.getState(), area]);
      }),

    update: (id: string, changesTo: (area: Area) => Partial<Area>) =>
      inOrder(async () => {
        const before = find(id);
        if (before) {
          const after = { ...before, ...changesTo(before) };
          await rows.replace(before, after);
          publish(store.getState().map(area => (area.id === id ? after : area)));
        }
      }),

    /** Shown even when it cannot be written, as on a full disk. */
    showFailure(id: string, failure: FailureKind) {
      publish(
        store
          .getState()
          .map(area => (area.id === id ? { ...area, ...stoppedBy(area, failure) } : area)),
      );
    },

    remove: (id: string) =>
      inOrder(async () => {
        const area = find(id);
        if (area) {
          await rows.remove(area);
          publish(store.getState().filter(other => other.id !== id));
        }
      }),
  };
}

export type AreaLibrary = Awaited<ReturnType<typeof openAreaLibrary>>;
