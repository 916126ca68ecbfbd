import type { TNode } from 'txml/txml';
import { Failure } from '../../src/lib/failure';
import { boundsOf, centreOf, isInSpain, type LatLon, type Position } from '../../src/lib/geo';
import type { Outline } from '../../src/lib/outline';
import type { Parcel } from '../../src/lib/parcel';
import { fromUtm } from '../../src/lib/utm';
import { parseXml } from './xml';

type Projection = (first: number, second: number) => LatLon;

const PER_CENTIMETRE = 1e7;
/** Wider than any municipality. One stray vertex must not flood the grid index. */
const WIDEST_PARCEL_DEGREES = 1.5;

function projectionFor(srsName: string): Projection {
  if (/\D(4326|4258)$/.test(srsName)) {
    return (latitude, longitude) => ({ latitude, longitude });
  }
  const zone = /\D4083$/.test(srsName)
    ? 28
    : Number(/\D(?:258|326)(28|29|30|31)$/.exec(srsName)?.[1]);
  if (!zone) {
    throw new Failure('unknownCrs', srsName);
  }
  return (easting, northing) => fromUtm({ zone, easting, northing });
}

function readRing(posList: string, project: Projection): Position[] {
  const numbers = posList.split(/\s+/);
  const ring: Position[] = [];
  for (let index = 0; index < numbers.length; index += 2) {
    const { latitude, longitude } = project(Number(numbers[index]), Number(numbers[index + 1]));
    if (!Number.isFinite(latitude + longitude)) {
      throw new Error('A coordinate is not a number');
    }
    ring.push([
      Math.round(longitude * PER_CENTIMETRE) / PER_CENTIMETRE,
      Math.round(latitude * PER_CENTIMETRE) / PER_CENTIMETRE,
    ]);
  }
  const [first, last] = [ring[0], ring.at(-1)];
  if (ring.length < 2 || first?.[0] !== last?.[0] || first?.[1] !== last?.[1]) {
    throw new Error('A ring is not closed');
  }
  return ring;
}

function readParcel(xml: string): Parcel {
  const outline: Outline = [];
  let reference = '';
  let areaM2 = 0;
  let srsName = '';

  function visit(node: TNode | string): void {
    if (typeof node === 'string') {
      return;
    }
    const { tagName, attributes, children } = node;
    srsName = attributes.srsName ?? srsName;
    switch (tagName.slice(tagName.indexOf(':') + 1)) {
      case 'nationalCadastralReference':
        reference = children.join('');
        return;
      case 'areaValue':
        areaM2 = Number(children[0]) || 0;
        return;
      case 'posList':
        outline.at(-1)?.push(readRing(children.join(''), projectionFor(srsName)));
        return;
      case 'exterior':
        outline.push([]);
    }
    children.forEach(visit);
  }
  parseXml(xml).forEach(visit);

  const bounds = boundsOf(outline.flat());
  const span = Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]);
  if (
    !reference ||
    (outline.length > 0 && !(isInSpain(centreOf(bounds)) && span < WIDEST_PARCEL_DEGREES))
  ) {
    throw new Error(`Parcel "${reference}" has no reference or lies outside Spain`);
  }
  return { reference, areaM2, bounds, outline };
}

/** Reads one CadastralParcel element. Null for one that the cadastre lists without a shape. */
export function readFeature(xml: string): Parcel | null {
  try {
    const parcel = readParcel(xml);
    return parcel.outline.length > 0 ? parcel : null;
  } catch (error) {
    throw error instanceof Failure ? error : new Failure('damaged', error);
  }
}
