import { stopIfCancelled } from '../../src/lib/cancellation';
import { Failure } from '../../src/lib/failure';
import { overlaps } from '../../src/lib/geo';
import { covers } from '../../src/lib/outline';
import { NO_DETAILS } from '../../src/lib/parcel';
import { ROAD } from '../support/land';

/**
 * A cadastre with one fixed record, and an empty result everywhere else. Setting `delayMs` or
 * `failure` changes its later answers. A delayed answer arrives even if it was cancelled since.
 */
export function createFixedCadastre() {
  async function answer(value, signal) {
    const { delayMs, failure } = cadastre;
    stopIfCancelled(signal);
    await new Promise(resolve => setTimeout(resolve, delayMs));
    if (failure) {
      throw new Failure(failure);
    }
    return value;
  }

  const address = 'POLIGONO 1 PARAJE EL CAMINO';
  const details = {
    ...NO_DETAILS,
    officialAddress: address,
    placeName: 'El Camino',
    municipalityCode: '28079',
  };
  const cadastre = {
    delayMs: 0,
    failure: null,
    referenceAt: (point, signal) =>
      answer(
        covers(ROAD.outline, point)
          ? { kind: 'parcel', reference: ROAD.reference, address }
          : { kind: 'none' },
        signal,
      ),
    detailsOf: (reference, signal) => answer(reference === ROAD.reference ? details : null, signal),
    piecesOf: (reference, signal) => answer(reference === ROAD.reference ? [ROAD] : [], signal),
    parcelsIn: (bounds, signal) => answer(overlaps(bounds, ROAD.bounds) ? [ROAD] : [], signal),
    overlayImage: (_bounds, _pixels, signal) => answer('data:image/png;base64,', signal),
    municipalitiesOf: (_office, signal) => answer([], signal),
    downloadParcels: () => Promise.reject(new Failure('notListed')),
    clearDownload: async () => {},
    officeLink: reference => `https://office.example/${reference}`,
  };
  return cadastre;
}
