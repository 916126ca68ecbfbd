import { fillTemplate } from '../../src/lib/tiles';
import { DATABASES_CONTRACT, TILE_STORE_CONTRACT } from '../support/contracts';
import { expect, test } from './app';

const remoteMethods = (handle, ...names) =>
  Object.fromEntries(
    names.map(name => [
      name,
      (...values) =>
        handle.evaluate((target, call) => target[call.name](...call.values), { name, values }),
    ]),
  );

const SUBJECTS = [
  [
    'databases',
    DATABASES_CONTRACT,
    port => ({
      ...remoteMethods(port, 'remove'),
      open: async name =>
        remoteMethods(
          await port.evaluateHandle((databases, wanted) => databases.open(wanted), name),
          'query',
          'batch',
          'close',
        ),
    }),
  ],
  [
    'tileStore',
    TILE_STORE_CONTRACT,
    (port, store = remoteMethods(port, 'put', 'remove', 'urlTemplate')) => ({
      store,
      read: async (area, tile) =>
        port.evaluate(async (_, url) => {
          const found = await caches.match(url);
          return found ? [...new Uint8Array(await found.arrayBuffer())] : null;
        }, fillTemplate(await store.urlTemplate(area), tile)),
    }),
  ],
];

for (const [name, contract, adapt] of SUBJECTS) {
  test(`the preview’s ${name} meets its contract`, async ({ app, page }) => {
    await app.open();
    const port = await page.evaluateHandle(wanted => window.preview.ports[wanted], name);
    for (const [title, check] of Object.entries(contract)) {
      await test.step(title, () => check(adapt(port), expect));
    }
  });
}
