import { boundsOf, type Bounds, centreOf, toPosition } from '../../src/lib/geo';
import { covers } from '../../src/lib/outline';
import { readRural } from '../../src/lib/reference';
import { fromUtm } from '../../src/lib/utm';
import { writeGml } from './gml';
import type { Land } from './land';
import { createPicture } from './picture';

const LARGEST_BOX_M2 = 1e6;
const LONGEST_SIDE_PIXELS = 4000;

const exception = (text: string) =>
  new Response(
    `<ExceptionReport><Exception exceptionCode="OperationProcessingFailed"><ExceptionText><![CDATA[${text}]]></ExceptionText></Exception></ExceptionReport>`,
  );

export function answerWfs({ searchParams }: URL, land: Land): Response {
  const epsg = Number(searchParams.get('srsname')?.split('::')[1]);
  const reference = searchParams.get('refcat');
  if (reference) {
    const pieces = land.piecesOf(reference);
    return pieces.length > 0
      ? new Response(writeGml(pieces, epsg))
      : exception(`No se ha encontrado la parcela ${reference}`);
  }
  const [left, low, right, high] = (searchParams.get('bbox') ?? '')
    .split(',')
    .map(Number) as Bounds;
  if (!((right - left) * (high - low) <= LARGEST_BOX_M2)) {
    return exception('Area of extension out of limits');
  }
  const corners = [left, right].map(easting =>
    [low, high].map(northing => toPosition(fromUtm({ zone: epsg % 100, easting, northing }))),
  );
  const parcels = land.parcelsIn(boundsOf(corners));
  return parcels.length > 0
    ? new Response(writeGml(parcels, epsg))
    : exception('No records founded for BBOX and SRS provided');
}

export function answerWms({ searchParams }: URL, land: Land): Response | Promise<Response> {
  const [width = 0, height = 0] = ['WIDTH', 'HEIGHT'].map(name =>
    Math.min(LONGEST_SIDE_PIXELS, Number(searchParams.get(name))),
  );
  if (searchParams.get('SRS') !== 'EPSG:3857' || !width || !height) {
    return new Response(
      '<ServiceExceptionReport><ServiceException code="InvalidSRS"/></ServiceExceptionReport>',
    );
  }
  const picture = createPicture(
    (searchParams.get('BBOX') ?? '').split(',').map(Number) as Bounds,
    width,
    height,
  );
  for (const { reference, outline, bounds, areaM2 } of land.parcelsIn(picture.bounds)) {
    picture.draw(outline, { stroke: '#17120E', width: 1.4 });
    const number = readRural(reference)?.parcel;
    if (
      number &&
      Math.sqrt(areaM2) * picture.pixelsPerMetre > 70 &&
      covers(outline, centreOf(bounds))
    ) {
      picture.write(String(number), centreOf(bounds), 17, '#17120E');
    }
  }
  return picture.respond('png');
}
