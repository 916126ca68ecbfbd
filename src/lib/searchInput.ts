import { type CoordinateFault, readCoordinates } from './coordinateInput';
import type { LatLon } from './geo';
import { findReferenceFault, readRural, type ReferenceFault } from './reference';
import { tidy } from './text';

export const LONGEST_SEARCH = 200;

const REFERENCE_LABEL = /^(REF(ERENCIA|ERENCE)?\.? ?(CAT(ASTRAL)?)?|RC)\b[.: ]+/;

export type SearchFault = ReferenceFault | CoordinateFault | 'tooLong';

export type SearchInput =
  | { kind: 'empty' }
  | { kind: 'reference'; reference: string }
  | { kind: 'point'; point: LatLon }
  | { kind: 'place'; name: string }
  | { kind: 'fault'; fault: SearchFault };

/** Marks go first, because NFKC would turn the º that Spanish keyboards offer into an o. */
const plainCapitals = (text: string) =>
  text
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″«»]|''/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .normalize('NFKC')
    .replace(/^["'](.*)["']$/, '$1')
    .toUpperCase();

/** Mostly digits, with no word in it: "12345" is a short reference, "M-607 km 25" a road. */
function isMeantAsReference(text: string, compact: string): boolean {
  if (!/^[0-9A-ZÑ]+$/.test(compact) || /(^|[ -])[A-ZÑ]{3,}([ -]|$)/.test(text)) {
    return false;
  }
  const digits = compact.replace(/\D/g, '').length;
  return digits === compact.length || digits >= (/^\d/.test(compact) ? 5 : 8);
}

export function readSearchInput(typed: string): SearchInput {
  if (typed.length > LONGEST_SEARCH) {
    return { kind: 'fault', fault: 'tooLong' };
  }
  const name = tidy(typed);
  if (!name) {
    return { kind: 'empty' };
  }
  const text = plainCapitals(name).replace(REFERENCE_LABEL, '');
  const reference = text.replace(/[ -]|[.,;]$/g, '');
  const fault = findReferenceFault(reference);

  const isRuralReference = !fault && readRural(reference) !== null;
  const point = isRuralReference ? null : readCoordinates(text);
  if (point) {
    return typeof point === 'string' ? { kind: 'fault', fault: point } : { kind: 'point', point };
  }
  if (isMeantAsReference(text, reference)) {
    return fault ? { kind: 'fault', fault } : { kind: 'reference', reference };
  }
  return { kind: 'place', name };
}
