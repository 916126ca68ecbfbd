import { Failure } from '../../src/lib/failure';
import type { Files } from '../../src/ports/files';
import type { Send } from './simulatedPhone';

export function createMemoryFiles(send: Send, contents = new Map<string, Uint8Array>()): Files {
  function open(name: string) {
    const bytes = contents.get(name);
    if (!bytes) {
      throw new Error(`No such file: ${name}`);
    }
    return bytes;
  }

  return {
    async download(name, { url, headers, signal, onProgress }) {
      try {
        const response = await send(url, { headers, signal });
        const total = Number(response.headers.get('content-length')) || null;
        if (response.ok) {
          onProgress(0, total);
          contents.set(name, new Uint8Array(await response.arrayBuffer()));
          onProgress(open(name).length, total);
        }
        if (signal.aborted) {
          contents.delete(name);
        }
        return response.status;
      } catch (error) {
        throw new Failure('unreachable', error);
      }
    },
    size: async name => open(name).length,
    read: async (name, position, length) => open(name).subarray(position, position + length),
    async remove(name) {
      contents.delete(name);
    },
  };
}
