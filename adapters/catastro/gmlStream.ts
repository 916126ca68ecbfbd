import { Failure } from '../../src/lib/failure';
import type { Pacer } from '../../src/lib/pacer';
import type { Parcel } from '../../src/lib/parcel';
import { latin1 } from '../http';
import { readFeature } from './gmlFeature';
import { createStartTagPattern } from './xml';

const LARGEST_FEATURE_BYTES = 20e6;
const SLICE_BYTES = 8192;
const PARCEL_START_TAG = createStartTagPattern('CadastralParcel');
const PARCEL_END_TAG = /<\/(?:\w+:)?CadastralParcel>/;
const END_OF_DOCUMENT = /<\/(?:\w+:)?FeatureCollection>/;
const LONGEST_TAG = 64;

/** Cuts GML into features as its bytes arrive, so memory holds one feature and never the file. */
export function createGmlStream(
  pacer: Pacer,
  onParcels: (parcels: Parcel[]) => Promise<void> | void,
) {
  let unfinished = '';
  // Searching only new text, with enough old for a split tag, keeps a huge feature linear.
  let overlap = '';

  function take(text: string): Parcel[] {
    const parcels: Parcel[] = [];
    let rest = overlap + text;
    for (let closing = PARCEL_END_TAG.exec(rest); closing; closing = PARCEL_END_TAG.exec(rest)) {
      const end = closing.index + closing[0].length;
      const parcel = readFeature(unfinished + rest.slice(0, end));
      if (parcel) {
        parcels.push(parcel);
      }
      unfinished = '';
      rest = rest.slice(end);
    }
    unfinished += rest.slice(0, -LONGEST_TAG);
    overlap = rest.slice(-LONGEST_TAG);
    if (unfinished.length > LARGEST_FEATURE_BYTES) {
      throw new Failure('tooLarge', 'one feature');
    }
    return parcels;
  }

  return {
    async write(bytes: Uint8Array): Promise<void> {
      for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
        // The fields read are ASCII, and UTF-8 decoding is slow on Hermes.
        await onParcels(take(latin1(bytes.subarray(at, at + SLICE_BYTES))));
        if (pacer.isDue()) {
          await pacer.rest();
        }
      }
    },

    /** The header's count is unreliable, so only the closing tag proves a document whole. */
    isComplete: () =>
      END_OF_DOCUMENT.test(unfinished + overlap) && !PARCEL_START_TAG.test(unfinished + overlap),
  };
}
