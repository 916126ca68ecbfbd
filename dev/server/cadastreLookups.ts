import { provinceOf } from '../../src/lib/provinces';
import { checkLetters, readRural } from '../../src/lib/reference';
import type { Land, ServedParcel } from './land';

const LAND_USES: Record<string, string> = {
  VT: 'VÍA DE COMUNICACIÓN DE DOMINIO PÚBLICO',
  HG: 'HIDROGRAFÍA NATURAL (RÍO,LAGUNA,ARROYO.)',
  HC: 'HIDROGRAFIA CONSTRUIDA (EMBALSE,CANAL..)',
  FF: 'VÍA FÉRREA',
  'C-': 'LABOR O LABRADÍO SECANO',
  'E-': 'PASTOS',
  'O-': 'OLIVOS SECANO',
  'V-': 'VIÑA SECANO',
};

const refusal = (cod: string, des: string) => ({ control: { cuerr: 1 }, lerr: [{ cod, des }] });
const halves = (reference: string) => ({ pc1: reference.slice(0, 7), pc2: reference.slice(7, 14) });
const provinceName = (code: string) => provinceOf(code)?.name.split(' / ')[0]?.toUpperCase();

function addressOf({ reference, place, municipality }: ServedParcel): string {
  const rural = readRural(reference);
  const plot = rural
    ? `${`Polígono ${rural.polygon} Parcela ${rural.parcel}  ${place ?? ''}`.trim()}. `
    : '';
  return `${plot}${municipality.name} (${provinceName(municipality.code)})`;
}

export function answerCoordinates({ searchParams }: URL, land: Land): Response {
  const answer = (result: object) => Response.json({ Consulta_RCCOORResult: result });
  const [srs, xcen, ycen] = ['SRS', 'CoorX', 'CoorY'].map(name => searchParams.get(name));
  if (!xcen) {
    return answer(refusal('76', 'LA COORDENADA X OBLIGATORIA'));
  }
  // A wrong SRS gives the same error as open sea.
  const parcel =
    srs === 'EPSG:4326' && land.parcelAt({ latitude: Number(ycen), longitude: Number(xcen) });
  return answer(
    parcel
      ? {
          control: { cucoor: 1 },
          coordenadas: {
            coord: [
              { pc: halves(parcel.reference), geo: { xcen, ycen, srs }, ldt: addressOf(parcel) },
            ],
          },
        }
      : refusal('16', 'PARA ESAS COORDENADAS NO HAY REFERENCIA DISPONIBLE'),
  );
}

export function answerRecord({ searchParams }: URL, land: Land): Response {
  const answer = (result: object) => Response.json({ consulta_dnprcResult: result });
  const asked = searchParams.get('RefCat');
  const pieces = land.piecesOf(asked ?? '');
  const [parcel] = pieces;
  if (!parcel) {
    return answer(
      asked
        ? refusal('5', 'NO EXISTE EL INMUEBLE')
        : refusal('17', 'LA REFERENCIA CATASTRAL ES OBLIGATORIA'),
    );
  }
  const { reference, use, place, municipality } = parcel;
  const rural = readRural(reference);
  const car = asked?.slice(14, 18) || (rural ? '0000' : '0001');
  const [cc1, cc2] = checkLetters(reference + car);
  const [office, cmc] = [municipality.code.slice(0, 2), municipality.code.slice(2)].map(digits =>
    String(Number(digits)),
  );
  const area = String(pieces.reduce((sum, piece) => sum + piece.areaM2, 0));
  return answer({
    control: { cudnp: 1 },
    bico: {
      bi: {
        idbi: { cn: rural ? 'RU' : 'UR', rc: { ...halves(reference), car, cc1, cc2 } },
        dt: {
          loine: { cp: office, cm: cmc },
          cmc,
          np: provinceName(municipality.code),
          nm: municipality.name,
          // Some real records give 0 for both numbers.
          locs: rural
            ? { lors: { lorus: { cpp: { cpo: '0', cpa: '0' }, npa: place ?? 'NC' } } }
            : { lous: { lourb: {} } },
        },
        ldt: addressOf(parcel),
      },
      finca: {
        dff: { ss: area },
        infgraf: {
          igraf: `https://www1.sedecatastro.gob.es/Cartografia/mapa.aspx?del=${office}&mun=${cmc}&refcat=${reference}`,
        },
      },
      lspr: use && [{ cspr: '0', dspr: { ccc: use, dcc: LAND_USES[use], ip: '00', ssp: area } }],
    },
  });
}
