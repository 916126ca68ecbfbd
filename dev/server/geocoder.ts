import { centreOf, toLatLon } from '../../src/lib/geo';
import { provinceOf } from '../../src/lib/provinces';
import { fold, matchesFilter, nameCase } from '../../src/lib/text';
import { onEarth, SAMPLE, VILLAGE } from '../sample/plan';
import { ATLAS } from './atlas';
import type { Land } from './land';

function placesOf(land: Land) {
  const served = land.municipalities.map(each => ({ ...each, name: nameCase(each.name) }));
  const servedNames = new Set(served.map(({ name }) => fold(name)));
  const others = ATLAS.municipalities.filter(({ name }) => !servedNames.has(fold(name)));
  return [
    {
      code: SAMPLE.code,
      name: nameCase(SAMPLE.name),
      type: 'poblacion',
      point: toLatLon(onEarth(VILLAGE)),
    },
    ...[...served, ...others].map(({ code, name, bounds }) => ({
      code,
      name,
      type: 'Municipio',
      point: centreOf(bounds),
    })),
  ];
}

const toCandidate = ({ code, name, type }: ReturnType<typeof placesOf>[number]) => {
  const province =
    provinceOf(code)?.name ?? ATLAS.provinces.find(each => code.startsWith(each.code))?.name;
  return { id: code, type, muni: name, province, address: `${name}, ${province}`, lat: 0, lng: 0 };
};

export function answerCandidates({ searchParams }: URL, land: Land): Response {
  const query = searchParams.get('q') ?? '';
  if (/["\\]/.test(query)) {
    return new Response(null, { status: 500 });
  }
  const found = placesOf(land)
    .filter(({ name }) => matchesFilter(name, query))
    .sort((a, b) => a.name.length - b.name.length);
  return Response.json(found.slice(0, Number(searchParams.get('limit'))).map(toCandidate));
}

export function answerFind({ searchParams }: URL, land: Land): Response {
  const place = placesOf(land).find(
    ({ code, type }) => code === searchParams.get('id') && type === searchParams.get('type'),
  );
  return place
    ? Response.json({
        ...toCandidate(place),
        lat: place.point.latitude,
        lng: place.point.longitude,
      })
    : new Response(null, { status: 204 });
}
