import { createPacer } from '../../src/lib/pacer';
import type { Parcel } from '../../src/lib/parcel';
import { latin1, unexpectedBody } from '../http';
import { createGmlStream } from './gmlStream';

/** The service reports an empty box, or an unknown reference, as an exception. */
const NOTHING_FOUND = /ExceptionText>[^>]*(No records founded|No se ha encontrado la parcela)/;

export async function readWfsAnswer(bytes: Uint8Array, signal: AbortSignal): Promise<Parcel[]> {
  const parcels: Parcel[] = [];
  const stream = createGmlStream(createPacer(signal), more => {
    parcels.push(...more);
  });
  await stream.write(bytes);
  if (!stream.isComplete() && !NOTHING_FOUND.test(latin1(bytes.subarray(0, 2000)))) {
    throw unexpectedBody(bytes);
  }
  return parcels;
}
