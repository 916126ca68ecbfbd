import { readFileSync, writeFileSync } from 'node:fs';
import { act, screen } from '@testing-library/react-native';
import { press, renderApp } from '../support/renderApp';
import { createWorld } from '../support/world';

beforeEach(() => jest.useFakeTimers());

test.each([
  [
    'Your saved data could not be opened',
    (_, file) => writeFileSync(file, 'damaged beyond any reading'),
  ],
  [
    'Update Vereda to continue',
    async world =>
      (await world.newPorts().databases.open('vereda')).batch([['PRAGMA user_version = 99']]),
  ],
])('a database that cannot be used shows “%s”, and is left as it is', async (title, spoil) => {
  const world = createWorld();
  const file = `${world.folder}/vereda.db`;
  await spoil(world, file);
  const before = readFileSync(file);
  await renderApp(world);
  expect(screen.getByText(title)).toBeTruthy();
  expect(readFileSync(file)).toEqual(before);
});

test('a crash shows a screen that leads back to the map', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const map = await renderApp(createWorld());
  map.isBroken = true;
  act(() => map.front.moveTo({ zoom: 9 }));
  expect(screen.getByText('Something went wrong')).toBeTruthy();
  map.isBroken = false;
  await press('Retry');
  expect(screen.getByTestId('map')).toBeTruthy();
  logged.mockRestore();
});

test('a Spanish phone starts in Spanish, and a setting that cannot be saved says so', async () => {
  const world = createWorld();
  world.storedSettings = '{}';
  const ports = world.newPorts();
  ports.device.languageTag = 'es-ES';
  ports.settingsStorage.write = () => Promise.reject(new Error('full'));
  await renderApp(world, ports);
  await press('Entendido');
  expect(screen.getByText(/No se ha podido guardar/)).toBeTruthy();
});
