import { type Fix, reachOf } from '../../lib/fix';
import { boundsAround } from '../../lib/geo';
import { isPublicStrip } from '../../lib/parcelClass';
import type { CellLoader } from '../parcels/cellLoader';
import type { Coverage } from '../parcels/coverage';
import { createEntryWindow } from '../parcels/entryWindow';
import type { HeldParcels } from '../parcels/heldParcels';
import { type Neighbour, surroundingsOf } from '../parcels/surroundings';
import type { Positioning } from './positioning';

export type Standing =
  | { kind: 'on'; lead: Neighbour }
  | { kind: 'beside'; lead: Neighbour; under: Neighbour | null }
  | { kind: 'noParcel' | 'notDownloaded' | 'foral'; lead?: undefined };

const LOOK_AHEAD_M = 120;
const MARGIN_SHARE = 6;
const ASKER = 'position';

interface Dependencies {
  held: HeldParcels;
  coverage: Coverage;
  cells: CellLoader;
  positioning: Positioning;
}

/** Says what a fix is on or beside, from outlines on the device. The fix itself is never sent. */
export function createSurveyor({ held, coverage, cells, positioning }: Dependencies) {
  const heldNearby = { ...held, entriesIn: createEntryWindow(held, MARGIN_SHARE) };
  // The banner and the recorder ask about the same fix, and must get the same answer.
  let latest: { fix: Fix; revision: number; standing: Promise<Standing> } | undefined;
  positioning.store.subscribe(({ fix }) => fix || cells.want(ASKER, []));

  async function standingAt(fix: Fix): Promise<Standing> {
    const missing = await coverage.missingCells(boundsAround(fix, LOOK_AHEAD_M));
    cells.want(ASKER, positioning.store.getState().fix ? missing : []);

    const { under, nearby } = await surroundingsOf(heldNearby, fix, reachOf(fix));
    const [nearest] = nearby;
    if (nearest && !(under && isPublicStrip(under.reference))) {
      return { kind: 'beside', lead: nearest, under };
    }
    return under ? { kind: 'on', lead: under } : { kind: await coverage.whyNothingAt(fix) };
  }

  return function survey(fix: Fix): Promise<Standing> {
    const revision = held.revision.getState();
    if (latest?.fix !== fix || latest.revision !== revision) {
      // Outlines that cannot be read are no data; the track is recorded all the same.
      latest = {
        fix,
        revision,
        standing: standingAt(fix).catch(() => ({ kind: 'notDownloaded' })),
      };
    }
    return latest.standing;
  };
}

export type Survey = ReturnType<typeof createSurveyor>;
