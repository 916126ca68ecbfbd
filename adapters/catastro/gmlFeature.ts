import type { TNode } from 'txml/txml';
import { Failure } from '../../src/lib/failure';
import { boundsOf, centreOf, isInSpain, type LatLon, type Position } from '../../src/lib/geo';
import type { Outline } from '../../src/lib/outline';
import type { Parcel } from '../../src/lib/parcel';
import { fromUtm } from '../../src/lib/utm';
import { createStartTagPattern, parseFirstElement } from './xml';

type Projection = (first: number, second: number) => LatLon;

const REFERENCE_START_TAG = createStartTagPattern('nationalCadastralReference');
const AREA_START_TAG = createStartTagPattern('areaValue');
const GEOMETRY_START_TAG = createStartTagPattern('geometry');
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

/** Appends the rings under `node` to `outline`. Each exterior ring starts a new polygon. */
function appendRings(outline: Outline, node: TNode | string | undefined, inheritedSrsName = '') {
  if (typeof node !== 'object') {
    return;
  }
  const { tagName, attributes, children } = node;
  const srsName = attributes.srsName ?? inheritedSrsName;
  if (tagName.endsWith('posList')) {
    outline.at(-1)?.push(readRing(children.join(''), projectionFor(srsName)));
  } else if (tagName.endsWith('exterior')) {
    outline.push([]);
  }
  children.forEach(child => appendRings(outline, child, srsName));
}

/** Parses three elements of `xml` only: half of a feature is unused dates and identifiers. */
function readParcel(xml: string): Parcel {
  const reference = parseFirstElement(xml, REFERENCE_START_TAG)?.children.join('');
  const areaM2 = Number(parseFirstElement(xml, AREA_START_TAG)?.children[0]) || 0;
  const outline: Outline = [];
  appendRings(outline, parseFirstElement(xml, GEOMETRY_START_TAG));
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
