import type { Databases } from '../../src/ports/database';
import type { Operations } from './sqlite.worker';

/** SQLite in WebAssembly, in files that survive a reload. */
export async function startWasmDatabases(): Promise<Databases> {
  const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), { type: 'module' });

  const ask = <Result, Name extends keyof Operations>(
    operation: Name,
    ...values: Parameters<Operations[Name]>
  ) =>
    new Promise<Result>((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }) => {
        port1.close();
        return 'error' in data ? reject(new Error(data.error)) : resolve(data.result);
      };
      worker.postMessage([operation, ...values], [port2]);
    });

  await ask('start');
  return {
    remove: name => ask('remove', name),
    async open(name) {
      await ask('open', name);
      return {
        query: (sql, parameters) => ask('query', name, sql, parameters),
        batch: statements => ask('batch', name, statements),
        close: () => ask('close', name),
      };
    },
  };
}
