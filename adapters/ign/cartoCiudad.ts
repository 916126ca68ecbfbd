import { z } from 'zod';
import { fold, nameCase, tidy } from '../../src/lib/text';
import type { Gazetteer, Place, PlaceKind } from '../../src/ports/gazetteer';
import { type Http, readJson, withQuery } from '../http';

const GEOCODER = 'https://www.cartociudad.es/geocoder/api/geocoder';
const TIMEOUT_MS = 10_000;
/** Left out because they would crowd rural names off the list. */
const TOWN_TYPES = 'callejero,portal,expendeduria,punto_recarga_electrica';

const KINDS = new Map<string, PlaceKind>([
  ['comunidad autonoma', 'region'],
  ['provincia', 'province'],
  ['municipio', 'municipality'],
  ['poblacion', 'settlement'],
  ['carretera', 'road'],
  ['callejero', 'address'],
  ['portal', 'address'],
]);

const located = z.object({ lat: z.number(), lng: z.number() });
const candidate = located.extend({
  id: z.string(),
  type: z.string(),
  address: z.string().nullish(),
  muni: z.string().nullish(),
  province: z.string().nullish(),
});

/** A missing position is 0, 0. Longitude 0 alone is real: the meridian crosses Spain. */
const pointOf = ({ lat, lng }: z.infer<typeof located>) =>
  lat === 0 && lng === 0 ? null : { latitude: lat, longitude: lng };

function toPlace(found: z.infer<typeof candidate>): Place {
  // The label repeats the municipality and province, which are shown apart.
  const [first = '', ...others] = (found.address ?? found.id)
    .replace(/"/g, "'")
    .split(',')
    .map(tidy);
  const repeats = [first, found.muni ?? '', found.province ?? ''].map(fold);
  const name = [first, ...others.filter(part => !repeats.includes(fold(part)))].join(', ');
  const kind = KINDS.get(found.type.toLowerCase()) ?? 'place';
  return {
    id: withQuery('find', { id: found.id, type: found.type }),
    name: kind !== 'road' && name === name.toUpperCase() ? nameCase(name) : name,
    kind,
    municipality: found.muni || null,
    province: found.province || null,
    point: pointOf(found),
  };
}

export const createCartoCiudad = (http: Http): Gazetteer => ({
  async search(name, signal) {
    // The server fails on quotes and backslashes, and half an emoji cannot be put in a URL.
    const q = tidy(name.replace(/["\\\ud800-\udfff]/g, ' ').replace(/[‘’´]/g, "'"));
    if (!q) {
      return [];
    }
    const body = await http.get(
      withQuery(`${GEOCODER}/candidates`, { q, limit: 10, no_process: TOWN_TYPES }),
      TIMEOUT_MS,
      signal,
    );
    return readJson(body, z.array(candidate)).map(toPlace);
  },

  async locate(place, signal) {
    if (place.point) {
      return place.point;
    }
    const body = await http.get(`${GEOCODER}/${place.id}`, TIMEOUT_MS, signal);
    // No match is a 204 with no body.
    return body.length === 0 ? null : pointOf(readJson(body, located));
  },
});
