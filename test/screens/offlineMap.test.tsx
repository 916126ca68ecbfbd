import { act, screen } from '@testing-library/react-native';
import { at } from '../support/land';
import { renderApp, settle } from '../support/renderApp';
import { fastForward, launchWorld } from '../support/world';

const DARK_STROKE = 'rgba(43,49,55,0.7)';
const WHITE_STROKE = 'rgba(255,255,255,0.7)';

beforeEach(() => jest.useFakeTimers());

async function renderOfflineMap({ baseLayer, imageryZoom }) {
  const world = await launchWorld();
  const area = await fastForward(world.download('28079', imageryZoom));
  world.storedSettings = JSON.stringify({ disclaimerAccepted: true, baseLayer });
  const map = await renderApp(world);
  act(() => world.set({ offline: true }));
  act(() => map.front.moveTo({ ...at(0, 200), zoom: 19 }));
  await settle();
  const { tiles, parcels } = map.front.scene;
  return {
    tileUrls: tiles.map(source => source.urlTemplate),
    imageryUrl: world.ports.tileStore.urlTemplate(area.id),
    boundaryStroke: parcels.find(shape => !shape.raised).stroke,
  };
}

test('boundaries are dark when no imagery covers the light map background', async () => {
  const { boundaryStroke } = await renderOfflineMap({ baseLayer: 'ortho', imageryZoom: null });
  expect(boundaryStroke).toBe(DARK_STROKE);
});

test('boundaries are white over downloaded imagery', async () => {
  const { boundaryStroke } = await renderOfflineMap({ baseLayer: 'ortho', imageryZoom: 15 });
  expect(boundaryStroke).toBe(WHITE_STROKE);
});

test('downloaded imagery is drawn below the street map', async () => {
  const { tileUrls, imageryUrl } = await renderOfflineMap({ baseLayer: 'street', imageryZoom: 15 });
  expect(tileUrls).toEqual([imageryUrl, expect.stringContaining('tile.openstreetmap.org')]);
});

test('the attribution names both the street map and the imagery below it', async () => {
  await renderOfflineMap({ baseLayer: 'street', imageryZoom: 15 });
  expect(screen.getByText(/OpenStreetMap contributors · PNOA CC BY 4\.0/)).toBeOnTheScreen();
});
