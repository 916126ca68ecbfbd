import { createStore } from 'zustand/vanilla';
import { stopIfCancelled } from '../../lib/cancellation';
import { type FailureKind, kindOf } from '../../lib/failure';
import { keepsOwnCadastre } from '../../lib/foral';
import { isInSpain, type LatLon } from '../../lib/geo';
import { covers } from '../../lib/outline';
import { joinPieces } from '../../lib/parcel';
import { parcelPart } from '../../lib/reference';
import type { CadastreClient } from '../../ports/cadastre';
import type { Device } from '../../ports/device';
import type { LocalAnswers, ParcelAnswer, Spot } from './localAnswers';
import type { Neighbour } from './surroundings';

/** With both, the reference is looked up and the spot stays on the device. */
export type Question = { spot: Spot; reference?: undefined } | { spot?: Spot; reference: string };

export type Absence = 'noParcel' | 'notDownloaded' | 'foral' | 'outsideSpain' | 'unknownReference';

export interface LookupState {
  question: Question;
  /** More may still arrive. */
  busy: boolean;
  parcel: ParcelAnswer | null;
  absence: Absence | null;
  /** Can stand beside a parcel, when the device knew it or only a later call failed. */
  failure: FailureKind | null;
  /** The held parcel under the spot, then the public ones near it. */
  neighbours: Neighbour[];
}

type Report = (news: Partial<LookupState>) => void;

interface Dependencies {
  cadastre: CadastreClient;
  device: Pick<Device, 'connection'>;
  local: LocalAnswers;
}

/** One question at a time. The device answers first, and the network only adds to that. */
export function createLookup({ cadastre, device, local }: Dependencies) {
  const store = createStore<LookupState | null>(() => null);
  let stopper = new AbortController();

  async function askDevice({ spot, reference }: Question, report: Report) {
    const { under, nearby = [] } = spot ? await local.around(spot) : {};
    const wanted = reference ?? under?.reference;
    const parcel = wanted ? await local.about(wanted, spot) : null;
    report({ parcel, neighbours: under ? [under, ...nearby] : nearby });
    return parcel;
  }

  async function askCadastre(
    question: Question,
    held: ParcelAnswer | null,
    signal: AbortSignal,
    report: Report,
  ) {
    const reportAbsence = (absence: Absence) => report(held ? {} : { absence });
    let parcel = held;
    async function learn(reference: string, news: Partial<ParcelAnswer>) {
      const known =
        parcel?.reference === reference
          ? parcel
          : await local.about(reference, question.spot).catch(() => null);
      parcel = {
        ...(known ?? local.bare(reference)),
        ...news,
        origin: 'online',
        dataDate: Date.now(),
      };
      report({ parcel });
      await local.keep(parcel);
      return parcel;
    }

    let asked: string;
    let tapped: LatLon | undefined;
    if (question.reference === undefined) {
      tapped = question.spot.point;
      const hit = await cadastre.referenceAt(tapped, signal);
      if (hit.kind !== 'parcel') {
        return reportAbsence(
          hit.kind === 'foral' || keepsOwnCadastre(tapped) ? 'foral' : 'noParcel',
        );
      }
      asked = hit.reference;
      await learn(parcelPart(asked), { officialAddress: hit.address });
    } else {
      asked = question.reference;
    }
    const reference = parcelPart(asked);

    const details = await cadastre.detailsOf(asked, signal);
    if (details) {
      await learn(reference, {
        ...details,
        officialAddress: details.officialAddress ?? parcel?.officialAddress ?? null,
        landUse: details.landUse ?? (parcel ?? local.bare(reference)).landUse,
        areaM2: details.areaM2 ?? parcel?.areaM2 ?? null,
        municipalityCode: details.municipalityCode ?? parcel?.municipalityCode ?? null,
      });
    }

    // A held outline that misses the tap is out of date.
    if (!parcel?.shape || (tapped && !covers(parcel.shape.outline, tapped))) {
      const shape = joinPieces(await cadastre.piecesOf(reference, signal));
      if (shape) {
        await learn(reference, { shape, areaM2: parcel?.areaM2 ?? shape.areaM2 });
      }
    }
    if (!parcel) {
      reportAbsence('unknownReference');
    }
  }

  async function answer(question: Question, signal: AbortSignal, report: Report) {
    if (question.spot && !isInSpain(question.spot.point)) {
      return report({ absence: 'outsideSpain' });
    }
    if (device.connection.getState() !== 'offline') {
      // A damaged download must not stand in the way of the cadastre's own answer.
      const held = await askDevice(question, report).catch(() => null);
      stopIfCancelled(signal);
      return askCadastre(question, held, signal, report);
    }
    if (!(await askDevice(question, report))) {
      report({
        absence:
          question.reference === undefined
            ? await local.whyNothingAt(question.spot.point)
            : 'notDownloaded',
      });
    }
  }

  return {
    store,

    async ask(question: Question): Promise<void> {
      stopper.abort();
      stopper = new AbortController();
      const { signal } = stopper;
      store.setState({
        question,
        busy: true,
        parcel: null,
        absence: null,
        failure: null,
        neighbours: [],
      });
      const failure = await answer(question, signal, news => {
        stopIfCancelled(signal);
        store.setState(news);
      }).then(() => null, kindOf);
      if (!signal.aborted) {
        store.setState({ busy: false, failure });
      }
    },

    close() {
      stopper.abort();
      store.setState(null);
    },
  };
}
