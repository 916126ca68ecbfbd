import { answerCoordinates, answerRecord } from './cadastreLookups';
import { answerWfs, answerWms } from './cadastreMaps';
import { answerDownloads } from './downloads';
import type { Serve } from './gateway';
import { answerCandidates, answerFind } from './geocoder';
import { createLand, type Land, loadMunicipalities } from './land';
import { answerOsm, answerWmts } from './tiles';

type Route = [address: RegExp, answer: (url: URL, land: Land) => Response | Promise<Response>];

const ROUTES: Route[] = [
  [/^ovc\.catastro\.meh\.es\/.*\/json\/Consulta_RCCOOR$/, answerCoordinates],
  [/^ovc\.catastro\.meh\.es\/.*\/json\/Consulta_DNPRC$/, answerRecord],
  [/^ovc\.catastro\.meh\.es\/INSPIRE\/wfsCP\.aspx$/, answerWfs],
  [/^ovc\.catastro\.meh\.es\/Cartografia\/WMS\//, answerWms],
  [/^www\.catastro\.hacienda\.gob\.es\//, answerDownloads],
  [/^www\.cartociudad\.es\/.*\/candidates$/, answerCandidates],
  [/^www\.cartociudad\.es\/.*\/find$/, answerFind],
  [/^www\.ign\.es\/wmts\//, answerWmts],
  [/^tile\.openstreetmap\.org\//, answerOsm],
];

/** Speaks the services' wire formats, quirks and limits included, about the given land. */
export const serveLand =
  (land: Land): Serve =>
  async (url, userAgent) => {
    if (!userAgent) {
      return new Response('<html>No se puede procesar su petición</html>', { status: 400 });
    }
    const [, answer] = ROUTES.find(([address]) => address.test(url.host + url.pathname)) ?? [];
    return answer ? answer(url, land) : new Response(null, { status: 404 });
  };

export const startStandInServices = async (dataFolder?: string) =>
  serveLand(createLand(await loadMunicipalities(dataFolder)));
