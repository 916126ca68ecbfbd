import type { Files } from '../src/ports/files';
import { CATASTRO_ADDRESSES } from './catastro/addresses';
import { createCatastroClient } from './catastro/client';
import { createHttp, type Fetch } from './http';
import { createBaseMaps } from './ign/baseMaps';
import { createCartoCiudad } from './ign/cartoCiudad';

/** The clients of the open-data services, over whatever carries their requests. */
export function connectPublicServices(send: Fetch, files: Files, appVersion: string) {
  const http = createHttp(send, appVersion);
  return {
    cadastre: createCatastroClient({ addresses: CATASTRO_ADDRESSES, http, files }),
    gazetteer: createCartoCiudad(http),
    baseMaps: createBaseMaps(http),
  };
}
