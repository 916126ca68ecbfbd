import { z } from 'zod';
import { Failure } from '../../src/lib/failure';
import { NO_DETAILS, type ParcelDetails } from '../../src/lib/parcel';
import { findReferenceFault } from '../../src/lib/reference';
import { nameCase, tidy } from '../../src/lib/text';
import type { PointAnswer } from '../../src/ports/cadastre';
import { readJson, unexpectedBody } from '../http';

const NOTHING_AT_POINT = ['16'];
const NO_SUCH_REFERENCE = ['3', '4', '5', '9'];
const NAVARRESE_REFERENCE = /^\d{9}$/;
const RURAL_UNIT = '0000';

const listOf = <T extends z.ZodType>(item: T) =>
  z.preprocess(value => [value].flat(), z.array(item));
// Ñ arrives as ¥ in some old records.
const text = z
  .string()
  .transform(value => tidy(value).replace(/¥/g, 'Ñ'))
  .optional();
const errors = listOf(z.object({ cod: z.string() })).optional();
const halves = z.object({ pc1: z.string(), pc2: z.string() });

const pointBody = z.object({
  Consulta_RCCOORResult: z.object({
    lerr: errors,
    coordenadas: z.object({ coord: listOf(z.object({ pc: halves, ldt: text })) }).optional(),
  }),
});

const site = z
  .object({
    lorus: z.object({ npa: text }).optional(),
    lourb: z
      .object({ dir: z.object({ tv: text, nv: text, pnp: text }).optional(), dp: text })
      .optional(),
  })
  .optional();
const whereabouts = z.object({
  loine: z.object({ cp: text }).optional(),
  cmc: text,
  np: text,
  nm: text,
  locs: z.object({ lors: site, lous: site }).optional(),
});
const unitReference = halves.extend({ car: z.string(), cc1: z.string(), cc2: z.string() });

const recordBody = z.object({
  consulta_dnprcResult: z.object({
    lerr: errors,
    bico: z
      .object({
        bi: z.object({ idbi: z.object({ rc: unitReference }), dt: whereabouts, ldt: text }),
        finca: z
          .object({
            dff: z.object({ ss: text }).optional(),
            infgraf: z.object({ igraf: text }).optional(),
          })
          .optional(),
        lspr: listOf(z.object({ dspr: z.object({ ccc: text, dcc: text, ssp: text }) })).optional(),
      })
      .optional(),
    lrcdnp: z
      .object({ rcdnp: listOf(z.object({ rc: unitReference, dt: whereabouts })) })
      .optional(),
  }),
});

export function readPointAnswer(bytes: Uint8Array): PointAnswer {
  const { lerr, coordenadas } = readJson(bytes, pointBody).Consulta_RCCOORResult;
  const hit = coordenadas?.coord[0];
  if (!hit) {
    if (lerr?.some(error => NOTHING_AT_POINT.includes(error.cod))) {
      return { kind: 'none' };
    }
    throw unexpectedBody(bytes);
  }
  const reference = tidy(hit.pc.pc1 + hit.pc.pc2);
  if (NAVARRESE_REFERENCE.test(reference)) {
    return { kind: 'foral' };
  }
  if (findReferenceFault(reference)) {
    throw new Failure('badAnswer', reference);
  }
  return { kind: 'parcel', reference, address: hit.ldt || null };
}

const joinUnit = (rc: z.infer<typeof unitReference>) => rc.pc1 + rc.pc2 + rc.car + rc.cc1 + rc.cc2;

const stated = (value?: string) => (value && !/^(NC|NO INFORMADO)$/.test(value) ? value : null);

function readWhereabouts(dt: z.infer<typeof whereabouts>, mapLink = ''): ParcelDetails {
  // Only the map link names the office, which differs from the province around Jerez or Vigo.
  const office = /[?&]del=(\d+)/.exec(mapLink)?.[1] ?? dt.loine?.cp;
  const { lorus, lourb } = dt.locs?.lors ?? dt.locs?.lous ?? {};
  const placeName = stated(lorus?.npa);
  const street = stated(lourb?.dir?.nv);
  return {
    ...NO_DETAILS,
    municipality: dt.nm ? nameCase(dt.nm) : null,
    municipalityCode:
      office && dt.cmc ? toOffice(office, !!mapLink) + dt.cmc.padStart(3, '0') : null,
    placeName: placeName && nameCase(placeName),
    officialAddress:
      street &&
      [lourb?.dir?.tv, street, lourb?.dir?.pnp, lourb?.dp, dt.nm, dt.np && `(${dt.np})`]
        .filter(Boolean)
        .join(' '),
  };
}

/** Provinces 51 and 52, Ceuta and Melilla, are served by offices 55 and 56. */
const toOffice = (code: string, isOffice: boolean) =>
  String(!isOffice && Number(code) > 50 ? Number(code) + 4 : code).padStart(2, '0');

/** Null when the cadastre knows no such reference. */
export function readRecord(
  bytes: Uint8Array,
): { details: ParcelDetails; ruralUnit?: string } | null {
  const { lerr, bico, lrcdnp } = readJson(bytes, recordBody).consulta_dnprcResult;
  if (bico) {
    const [mainUse] = (bico.lspr ?? [])
      .map(part => part.dspr)
      .sort((a, b) => totalOf(b.ccc) - totalOf(a.ccc));
    return {
      details: {
        ...readWhereabouts(bico.bi.dt, bico.finca?.infgraf?.igraf),
        fullReference: joinUnit(bico.bi.idbi.rc),
        officialAddress: bico.bi.ldt || null,
        landUse: mainUse?.ccc ? { code: mainUse.ccc, name: mainUse.dcc || mainUse.ccc } : null,
        areaM2: Number(bico.finca?.dff?.ss) || null,
      },
    };
  }
  const first = lrcdnp?.rcdnp[0];
  if (first) {
    const rural = lrcdnp.rcdnp.find(unit => unit.rc.car === RURAL_UNIT);
    return { details: readWhereabouts(first.dt), ruralUnit: rural && joinUnit(rural.rc) };
  }
  if (lerr?.some(error => NO_SUCH_REFERENCE.includes(error.cod))) {
    return null;
  }
  throw unexpectedBody(bytes);

  /** One use can be spread over several sub-parcels. */
  function totalOf(code?: string): number {
    return (bico?.lspr ?? []).reduce(
      (sum, { dspr }) => sum + (dspr.ccc === code ? Number(dspr.ssp) || 0 : 0),
      0,
    );
  }
}
