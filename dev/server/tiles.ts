import { mercator } from '../../src/lib/camera';
import { centreOf, overlaps, widen } from '../../src/lib/geo';
import type { ParcelClass } from '../../src/lib/parcelClass';
import type { BaseLayer } from '../../src/lib/settings';
import { nameCase } from '../../src/lib/text';
import { verdictOn } from '../../src/lib/verdict';
import { seededRandom } from '../sample/random';
import { ATLAS } from './atlas';
import type { Land, ServedParcel } from './land';
import { createPicture, type Ink, type Picture } from './picture';
import { drawContours, drawTrees, mottle } from './terrain';

type Style = { sea: string; land: string; border: string } & Partial<Record<ParcelClass, Ink>>;

const STYLES: Record<BaseLayer, Style> = {
  ortho: {
    sea: '#16374F',
    land: '#8A875B',
    border: '#FFFFFF40',
    road: { fill: '#D9CDAE' },
    livestock: { fill: '#A9A674' },
    roadnet: { fill: '#77787A' },
    water: { fill: '#35565A', stroke: '#3B5230', width: 2 },
    otherPublic: { fill: '#B7AC84' },
  },
  street: {
    sea: '#AAD3DF',
    land: '#F2EFE9',
    border: '#B9A3BE',
    road: { fill: '#FFFFFF', stroke: '#A98F5D' },
    livestock: { fill: '#DDE8C3' },
    roadnet: { fill: '#FBD49B', stroke: '#B48A4A' },
    water: { fill: '#AAD3DF', stroke: '#AAD3DF' },
    otherPublic: { fill: '#CDEBB0' },
    urban: { fill: '#D9D0C9', stroke: '#C0B3A8' },
  },
  topo: {
    sea: '#C4E4F3',
    land: '#F7F2DC',
    border: '#8C7B66',
    road: { fill: '#4A4036', stroke: '#4A4036', width: 0.5 },
    livestock: { fill: '#E2E8B8', stroke: '#7C8A4A', width: 0.6 },
    roadnet: { fill: '#D6452F', stroke: '#4A4036', width: 0.6 },
    water: { fill: '#8CCBEC', stroke: '#3E9BD0' },
    urban: { fill: '#DC7B6A' },
  },
};

const SOILS = [
  '#A89868',
  '#8F8C58',
  '#6F7F47',
  '#B5A473',
  '#977B55',
  '#7F8A50',
  '#A08A5E',
  '#5F7342',
];
const ROOFS = ['#B0694A', '#9C5A42', '#C28462', '#C9C0B0', '#7D8560'];

function drawPlot(
  picture: Picture,
  { reference, outline, bounds, areaM2 }: ServedParcel,
  isBuilt: boolean,
) {
  const { pen, pixelsPerMetre } = picture;
  const random = seededRandom(Number(reference.replace(/\D/g, '')));
  const colours = isBuilt && areaM2 < 1500 ? ROOFS : SOILS;
  picture.draw(outline, {
    fill: colours[Math.floor(random() * colours.length)],
    stroke: '#3C462866',
    width: 1.5 * pixelsPerMetre,
  });
  if (pixelsPerMetre > 0.3 && areaM2 > 2500 && areaM2 < 60_000 && random() < 0.6) {
    pen.save();
    pen.clip('evenodd');
    pen.translate(...picture.toPixel([bounds[0], bounds[1]]));
    pen.rotate(random() * Math.PI);
    pen.scale(pixelsPerMetre, pixelsPerMetre);
    pen.fillStyle = '#30301822';
    for (let furrow = -500; furrow < 500; furrow += 8) {
      pen.fillRect(-500, furrow, 1000, 2.5);
    }
    pen.restore();
  }
}

function drawTile(
  layer: BaseLayer,
  [z = 0, x = 0, y = 0]: number[],
  land: Land,
): Promise<Response> {
  const style = STYLES[layer];
  const isPhoto = layer === 'ortho';
  const picture = createPicture(mercator.bbox(x, y, z, false, '900913'), 256, 256);
  const near = <T extends { bounds: typeof picture.bounds }>(things: T[]) =>
    things.filter(thing => overlaps(thing.bounds, widen(picture.bounds, 0.3)));

  const parcels = z >= 12 ? land.parcelsIn(widen(picture.bounds, 0.02)) : [];
  picture.pen.fillStyle = parcels.length > 0 ? style.land : style.sea;
  picture.pen.fillRect(0, 0, 256, 256);
  near(ATLAS.provinces).forEach(({ outline }) =>
    picture.draw(outline, { fill: style.land, stroke: z < 12 ? style.border : style.land }),
  );
  const towns = z >= 9 && z < 12 ? near(ATLAS.municipalities) : [];
  towns.forEach(({ outline }) => picture.draw(outline, { stroke: style.border, width: 0.5 }));

  const classed = parcels.map(parcel => ({
    parcel,
    kind: verdictOn(parcel.reference, parcel.use).shown,
  }));
  if (isPhoto) {
    classed.forEach(
      ({ parcel, kind }) => style[kind] || drawPlot(picture, parcel, kind === 'urban'),
    );
    mottle(picture);
    if (z >= 15) {
      drawTrees(picture);
    }
  } else if (layer === 'topo' && z >= 13) {
    drawContours(picture);
  }
  classed.forEach(({ parcel, kind }) => style[kind] && picture.draw(parcel.outline, style[kind]));

  const named = [
    ...(z === 7 || z === 8 ? ATLAS.provinces : []),
    ...(z === 11 ? towns : []),
    ...(z >= 12 && z < 15 ? land.municipalities : []),
  ];
  for (const { name, bounds } of near(named)) {
    picture.write(
      nameCase(name),
      centreOf(bounds),
      12,
      isPhoto ? '#FFFFFF' : '#333333',
      isPhoto ? '#00000080' : '#FFFFFF',
    );
  }
  return picture.respond(layer === 'street' ? 'png' : 'jpeg');
}

export const answerWmts = ({ searchParams }: URL, land: Land) =>
  drawTile(
    searchParams.get('layer') === 'MTN' ? 'topo' : 'ortho',
    ['TileMatrix', 'TileCol', 'TileRow'].map(name => Number(searchParams.get(name))),
    land,
  );

export const answerOsm = ({ pathname }: URL, land: Land) =>
  drawTile('street', (pathname.match(/\d+/g) ?? []).map(Number), land);
