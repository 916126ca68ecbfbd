import { strToU8, zipSync } from 'fflate';
import { type Position, toLatLon } from '../../src/lib/geo';
import type { Polygon } from '../../src/lib/outline';
import type { Parcel } from '../../src/lib/parcel';
import { toUtm } from '../../src/lib/utm';

function writePosition(position: Position, epsg: number): string {
  if (epsg === 4326) {
    return `${position[1].toFixed(6)} ${position[0].toFixed(6)}`;
  }
  const { easting, northing } = toUtm(toLatLon(position), epsg % 100);
  return `${easting.toFixed(2)} ${northing.toFixed(2)}`;
}

function writeSurface(polygon: Polygon, epsg: number): string {
  const rings = polygon.map((ring, index) => {
    const side = index === 0 ? 'exterior' : 'interior';
    const positions = ring.map(position => writePosition(position, epsg)).join(' ');
    return `<gml:${side}><gml:LinearRing><gml:posList srsDimension="2" count="${ring.length}"> ${positions}</gml:posList></gml:LinearRing></gml:${side}>`;
  });
  return `<gml:surfaceMember><gml:Surface><gml:patches><gml:PolygonPatch>
        ${rings.join('')}
      </gml:PolygonPatch></gml:patches></gml:Surface></gml:surfaceMember>`;
}

const writeMember = ({ reference, areaM2, outline }: Parcel, epsg: number) => `<member>
  <cp:CadastralParcel gml:id="ES.SDGC.CP.${reference}">
    <cp:areaValue uom="m2">${areaM2}</cp:areaValue>
    <cp:geometry><gml:MultiSurface srsName="http://www.opengis.net/def/crs/EPSG/0/${epsg}">
      ${outline.map(polygon => writeSurface(polygon, epsg)).join('')}
    </gml:MultiSurface></cp:geometry>
    <cp:nationalCadastralReference>${reference}</cp:nationalCadastralReference>
  </cp:CadastralParcel>
</member>
`;

/** The count in the header is too high, as it is in the real files. */
export const writeGml = (
  parcels: Parcel[],
  epsg: number,
) => `<?xml version="1.0" encoding="ISO-8859-1"?>
<!--Geometría de prueba-->
<FeatureCollection xmlns="http://www.opengis.net/wfs/2.0" xmlns:gml="http://www.opengis.net/gml/3.2"
  xmlns:cp="http://inspire.ec.europa.eu/schemas/cp/4.0" numberReturned="${parcels.length + 3}">
${parcels.map(parcel => writeMember(parcel, epsg)).join('')}</FeatureCollection>
`;

export const zipMunicipality = (code: string, gml: string) =>
  zipSync({
    [`A.ES.SDGC.CP.${code}.cadastralparcel.gml`]: strToU8(gml),
    [`A.ES.SDGC.CP.${code}.cadastralzoning.gml`]: strToU8(writeGml([], 25830)),
  });
