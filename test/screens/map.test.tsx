import { act, fireEvent, screen } from '@testing-library/react-native';
import { countVertices } from '../../src/lib/outline';
import { at, fixAt, patchwork, ROAD } from '../support/land';
import { pause, press, renderApp, settle } from '../support/renderApp';
import { createWorld, fastForward, launchWorld } from '../support/world';

const OVERLAY = /GetMap/;
const picture = () => new Response(new Uint8Array([0x89, 80, 78, 71]));

beforeEach(() => jest.useFakeTimers());

async function move(map, point, zoom) {
  act(() => map.front.moveTo({ ...point, zoom }));
  await settle();
}

test('a minute of panning keeps to the cadastre’s limits, with no overlay below zoom 15', async () => {
  const world = createWorld();
  const busy = { overlay: 0, cell: 0 };
  let mostAtOnce = 0;
  world.intercept = async (url, { signal }) => {
    const lane = OVERLAY.test(url) ? 'overlay' : 'cell';
    mostAtOnce = Math.max(mostAtOnce, ++busy[lane]);
    await new Promise(resolve => [
      setTimeout(resolve, 400),
      signal.addEventListener('abort', resolve),
    ]);
    busy[lane]--;
    return lane === 'overlay' ? picture() : undefined;
  };
  const map = await renderApp(world);

  for (const zoom of [8, 12, 14, 14.9]) {
    await move(map, at(0, 0), zoom);
    await pause(2000);
  }
  expect(world.requests).toEqual([]);
  expect(screen.getByText('Zoom in to see parcels')).toBeTruthy();

  for (let step = 0; step < 200; step++) {
    await move(map, at(step * 60, 0), 15 + (Math.floor(step / 10) % 4));
  }
  const gaps = world.requests
    .slice(1)
    .map((request, index) => request.time - world.requests[index].time);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(1000);
  expect(mostAtOnce).toBe(1);
  expect(Math.min(world.sent(OVERLAY).length, world.sent(/typenames/).length)).toBeGreaterThan(10);

  // No backlog: only the last view's picture and cells are still to come.
  world.requests = [];
  await pause(60_000);
  expect(world.requests.length).toBeLessThanOrEqual(5);
});

test('the old overlay stays until the next; an error is not drawn, and downloads stand in', async () => {
  const world = await launchWorld();
  await world.download();
  world.intercept = url => (OVERLAY.test(url) ? picture() : undefined);
  const map = await renderApp(world);
  const boundary = () => map.front.scene.parcels.find(shape => !shape.raised).stroke;

  await move(map, at(0, 0), 15);
  const { overlay } = map.front.scene;
  expect([overlay.opacity, boundary()]).toEqual([0.7, 'rgba(43,49,55,0)']);

  world.intercept = () => new Response('<ServiceExceptionReport/>');
  await move(map, at(50, 0), 15);
  expect(map.front.scene.overlay).toEqual(overlay);
  await pause(2000);
  expect([map.front.scene.overlay, boundary()]).toEqual([null, 'rgba(43,49,55,0.7)']);
});

test('the map says when colours are loading or have failed', async () => {
  const world = createWorld();
  const map = await renderApp(world);
  world.set({ slowCadastre: true, failingCadastre: true });
  await move(map, at(0, 0), 17);
  expect(screen.getByText('Loading class colours…')).toBeTruthy();
  await pause(6000);
  expect(screen.getByText('Some colours failed to load')).toBeTruthy();

  world.set({ slowCadastre: false, failingCadastre: false });
  await press('Retry');
  await pause(10_000);
  await settle();
  expect(screen.queryByText(/colours/)).toBeNull();
  expect(map.front.scene.parcels).toContainEqual(expect.objectContaining({ stroke: '#10B981' }));
});

test('a crowded view stays within the shape budget, and says what it left out', async () => {
  const world = await launchWorld([patchwork(60, 25)]);
  await fastForward(world.download());
  const map = await renderApp(world);
  act(() => world.set({ offline: true }));
  await move(map, at(0, 0), 15);
  expect(map.front.scene.parcels).toHaveLength(6);
  expect(countVertices(map.front.scene.parcels.map(shape => shape.rings))).toBeLessThan(20_000);
  expect(screen.getByText('Zoom in to see private plots')).toBeTruthy();
});

test('a dense, partly downloaded viewport shows a single zoom hint', async () => {
  const world = await launchWorld([patchwork(60, 25)]);
  await fastForward(world.download());
  world.intercept = url => (OVERLAY.test(url) ? picture() : undefined);
  const map = await renderApp(world);
  await move(map, at(0, 0), 15);
  expect(screen.getByText(/^Zoom in/)).toHaveTextContent(
    'Zoom in to see private plots and colour the rest',
  );
});

test('the sheet copies in the chosen format and opens the office; back closes it', async () => {
  const world = createWorld();
  world.storedSettings = '{"disclaimerAccepted":true,"coordFormat":"utm"}';
  const map = await renderApp(world);
  act(() => map.front.onPress(at(1, 150)));
  await settle();
  await press('Copy coordinates');
  expect(screen.getByText('Coordinates copied')).toBeTruthy();
  await press('Copy reference');
  await press('Cadastre office');
  const { copy, openLink } = world.ports.device;
  expect(copy.mock.calls.flat()).toEqual([
    '30N 440001.0 4470150.0 ETRS89',
    expect.stringMatching(`^${ROAD.reference}0000[A-Z]{2}$`),
  ]);
  expect(openLink).toHaveBeenCalledWith(
    'https://www1.sedecatastro.gob.es/CYCBienInmueble/OVCListaBienes.aspx?rc1=28079A0&rc2=0109001',
  );
  act(() => world.phone.pressBack());
  expect(screen.queryByTestId('parcel-sheet')).toBeNull();
});

test('place search waits for a pause, and drops a stale answer', async () => {
  const world = createWorld();
  await renderApp(world);
  world.intercept = url =>
    new Promise(resolve => setTimeout(resolve, url.includes('Soria') ? 3000 : 0));
  for (const [text, ms] of [
    ['Sor', 100],
    ['Soria', 500],
    ['Mijares', 500],
  ]) {
    fireEvent.changeText(screen.getByTestId('search-input'), text);
    await pause(ms);
  }
  await pause(5000);
  expect(world.requests.map(({ url }) => new URL(url).searchParams.get('q'))).toEqual([
    'Soria',
    'Mijares',
  ]);
  expect(screen.getAllByTestId('search-result')[0]).toHaveTextContent(
    'MijaresMunicipality · Ávila',
  );
});

describe('field mode', () => {
  let world, map, requestAccess;
  const banner = () => screen.getByTestId('field-class');

  async function standAt(point, extra = {}) {
    act(() => world.phone.sendFix({ ...fixAt(point), ...extra }));
    await settle(12);
  }

  beforeEach(async () => {
    world = await launchWorld();
    await world.download();
    const ports = world.newPorts();
    world.set({ offline: true });
    requestAccess = jest.spyOn(ports.locator, 'requestAccess');
    map = await renderApp(world, ports);
  });

  test('asks for location only when opened, and lets everything go when left', async () => {
    expect(requestAccess).not.toHaveBeenCalled();
    await press('Field mode');
    expect([world.phone.isWatchingPosition(), world.phone.isAwake()]).toEqual([true, true]);
    await press('Leave field mode');
    expect([world.phone.isWatchingPosition(), world.phone.isAwake()]).toEqual([false, false]);
  });

  test('never keeps showing a class on a poor or old fix', async () => {
    await press('Field mode');
    await standAt(at(9, 150), { altitude: { metres: 1045, above: 'ellipsoid' } });
    expect(banner()).toHaveTextContent(
      'Beside · 6 m awayRural public roadGPS point: parcel 45, private property',
    );
    expect(
      ['GPS height: 1,045 m', 'Speed: unknown'].map(label => screen.getByLabelText(label)),
    ).toHaveLength(2);
    for (const [accuracyM, message] of [
      [80, /^Weak GPS signal/],
      [2000, /^Only approximate location/],
    ]) {
      await standAt(at(9, 150), { accuracyM });
      expect(banner()).toHaveTextContent(message);
    }
    await standAt(at(5000, 0));
    expect(banner()).toHaveTextContent(/^No parcel data here/);
    await standAt(at(1, 150));
    await pause(16_000);
    expect(banner()).toHaveTextContent(/^GPS signal lost/);
  });

  test('follows heading up without redrawing the parcels, until the user pans', async () => {
    await press('Field mode');
    await standAt(at(1, 150));
    const { parcels } = map.front.scene;
    expect(parcels.length).toBeGreaterThan(3);
    world.phone.heading.setState(90);
    for (const y of [153, 156, 159]) {
      await standAt(at(1, y));
    }
    expect(map.front.camera).toMatchObject({ ...at(1, 159), heading: expect.closeTo(90, -1) });
    expect(map.front.scene.parcels).toBe(parcels);

    act(() => map.front.onPan());
    await standAt(at(1, 170));
    expect(map.front.camera).toMatchObject(at(1, 159));
    await press('Follow me');
    await settle();
    expect(map.front.camera).toMatchObject(at(1, 170));
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with noCompass %s it shows %i compass', async (noCompass, count) => {
    world.set({ noCompass });
    world.phone.heading.setState(45);
    await press('Field mode');
    await standAt(at(1, 150));
    expect(screen.queryAllByLabelText(/^Compass/)).toHaveLength(count);
    expect(map.front.camera.heading).toBe(45 * count);
  });

  test('sends the cadastre no exact position, even for the sheet', async () => {
    await press('Field mode');
    act(() => world.set({ offline: false }));
    await standAt(at(9, 150));
    await press(/Beside/);
    await pause(10_000);
    expect(screen.getByText('El Camino')).toBeTruthy();
    expect(world.sent(/GetMap|RCCOOR/)).toEqual([]);
  });
});
