const PARCEL_LENGTH = 14;
const UNIT_LENGTH = 20;
const RURAL = /^\d{5}[A-ZÑ]\d{8}/;
const WELL_FORMED = /^[0-9A-ZÑ]{14}(\d{4}[A-Z]{2})?$/;

const SPANISH_ALPHABET = 'ABCDEFGHIJKLMNÑOPQRSTUVWXYZ';
const CHECK_WEIGHTS = [13, 15, 12, 5, 4, 17, 9, 21, 3, 7, 1];
const CHECK_LETTERS = 'MQWERTYUIOPASDFGHJKLBZX';

export interface RuralReference {
  /** The office's two digits and the municipality's three. */
  municipalityCode: string;
  sector: string;
  polygon: number;
  parcel: number;
}

/** Null for urban, scattered-building and irregular references, which carry no parcel number. */
export function readRural(reference: string): RuralReference | null {
  if (!RURAL.test(reference)) {
    return null;
  }
  return {
    municipalityCode: reference.slice(0, 5),
    sector: reference.slice(5, 6),
    polygon: Number(reference.slice(6, 9)),
    parcel: Number(reference.slice(9, PARCEL_LENGTH)),
  };
}

/** The 14 characters that name the parcel, without the unit. */
export const parcelPart = (reference: string) => reference.slice(0, PARCEL_LENGTH);

/** The two letters that follow a parcel and its four-digit unit. */
export function checkLetters(reference: string): string {
  const unit = reference.slice(PARCEL_LENGTH, 18);
  return [reference.slice(0, 7), reference.slice(7, PARCEL_LENGTH)]
    .map(half => {
      const sum = CHECK_WEIGHTS.reduce((total, weight, index) => {
        const character = (half + unit).charAt(index);
        return total + weight * (SPANISH_ALPHABET.indexOf(character) + 1 || Number(character));
      }, 0);
      return CHECK_LETTERS.charAt(sum % CHECK_LETTERS.length);
    })
    .join('');
}

export type ReferenceFault = 'referenceLength' | 'referenceShape' | 'checkLetters';

export function findReferenceFault(reference: string): ReferenceFault | null {
  if (reference.length !== PARCEL_LENGTH && reference.length !== UNIT_LENGTH) {
    return 'referenceLength';
  }
  if (!WELL_FORMED.test(reference)) {
    return 'referenceShape';
  }
  return reference.length === UNIT_LENGTH && !reference.endsWith(checkLetters(reference))
    ? 'checkLetters'
    : null;
}
