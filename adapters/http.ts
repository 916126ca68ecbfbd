import { strFromU8 } from 'fflate';
import type { ZodType } from 'zod';
import { withDeadline } from '../src/lib/cancellation';
import { Failure } from '../src/lib/failure';

export type Fetch = (
  url: string,
  init: { headers: Record<string, string>; credentials: 'omit'; signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'arrayBuffer'>>;

export const withQuery = (address: string, parameters: Record<string, string | number>) =>
  `${address}?${Object.entries(parameters)
    // Colons, commas and slashes are legal in a query, and are known to work unescaped.
    .map(
      ([name, value]) =>
        `${name}=${encodeURIComponent(value).replace(/%(3A|2C|2F)/g, escape =>
          decodeURIComponent(escape),
        )}`,
    )
    .join('&')}`;

export function checkStatus(status: number): void {
  if (status < 200 || status > 299) {
    throw new Failure(
      [400, 401, 403, 429].includes(status) ? 'refused' : 'unavailable',
      `HTTP ${status}`,
    );
  }
}

export const latin1 = (bytes: Uint8Array) => strFromU8(bytes, true);

export const startsWith = (bytes: Uint8Array, signature: string) =>
  latin1(bytes.subarray(0, signature.length)) === signature;

/** Limit notices and maintenance pages arrive with status 200, in place of the answer. */
export function unexpectedBody(bytes: Uint8Array): Failure {
  const text = latin1(bytes.subarray(0, 20_000));
  if (/mite de peticiones|no se puede procesar/i.test(text)) {
    return new Failure('refused');
  }
  return new Failure(
    /mantenimiento|problemas t/i.test(text) ? 'unavailable' : 'badAnswer',
    text.slice(0, 120),
  );
}

export function readJson<T>(bytes: Uint8Array, schema: ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch {
    throw unexpectedBody(bytes);
  }
}

export function createHttp(send: Fetch, appVersion: string) {
  const headers = { 'User-Agent': `Vereda/${appVersion}` };

  async function exchange(url: string, signal: AbortSignal) {
    try {
      const response = await send(url, { headers, credentials: 'omit', signal });
      return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
    } catch (error) {
      throw new Failure('unreachable', error);
    }
  }

  return {
    headers,
    async get(url: string, timeoutMs: number, signal: AbortSignal): Promise<Uint8Array> {
      const { status, bytes } = await withDeadline(
        { ms: timeoutMs, failure: 'timeout', signal },
        stopped => exchange(url, stopped),
      );
      checkStatus(status);
      return bytes;
    },
  };
}

export type Http = ReturnType<typeof createHttp>;
