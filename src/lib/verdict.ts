import { classByNumber, isBuiltUpFiller, isPublic, type ParcelClass } from './parcelClass';
import { fold } from './text';

export interface Verdict {
  /** The class to lead with. */
  shown: ParcelClass;
  byNumber: ParcelClass;
  basis: 'noNumber' | 'number' | 'numberAndRecord' | 'recordOverNumber';
}

/** The classes that each land-use code agrees with; the first is the one it stands for. */
const AGREES_WITH = new Map<string, [ParcelClass, ...ParcelClass[]]>([
  ['HG', ['water']],
  ['HC', ['water']],
  ['FF', ['roadnet']],
  // One code covers tracks, drove roads and motorways.
  ['VT', ['road', 'livestock', 'roadnet', 'otherPublic']],
]);

/** The one answer that the map, the sheet and field mode all show. */
export function verdictOn(reference: string, landUseCode = ''): Verdict {
  const byNumber = classByNumber(reference);
  const agreeing = isPublic(byNumber) ? AGREES_WITH.get(landUseCode) : undefined;
  if (!agreeing) {
    const hasNumber = byNumber !== 'urban' && byNumber !== 'unclassified';
    return { shown: byNumber, byNumber, basis: hasNumber ? 'number' : 'noNumber' };
  }
  return agreeing.includes(byNumber)
    ? { shown: byNumber, byNumber, basis: 'numberAndRecord' }
    : { shown: agreeing[0], byNumber, basis: 'recordOverNumber' };
}

export type Remark = 'mayBeDroveRoad' | 'usuallyBuiltUp';

const DROVE_ROAD_NAME = /\b(canadas?|cordel(es)?|veredas?|coladas?)\b/;

/** Cautions that change no class. */
export function remarksOn(reference: string, placeName: string | null): Remark[] {
  const remarks: Remark[] = [];
  if (isPublic(classByNumber(reference)) && DROVE_ROAD_NAME.test(fold(placeName ?? ''))) {
    remarks.push('mayBeDroveRoad');
  }
  if (isBuiltUpFiller(reference)) {
    remarks.push('usuallyBuiltUp');
  }
  return remarks;
}
