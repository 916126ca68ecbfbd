import fc from 'fast-check';
import { splitIntoStretches } from '../../src/lib/trackShape';
import { at, fixAt, numbered, ROAD } from '../support/land';
import { SEEDED } from '../support/scratch';
import { createWorld, launchWorld } from '../support/world';

const pause = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

let world;
const recording = () => world.recorder.store.getState();
const storedPoints = () =>
  world.sql('SELECT segment, ground, step_m FROM track_points ORDER BY seq');

async function walk(...points) {
  for (const point of points) {
    world.phone.sendFix(fixAt(point));
    await pause(5);
  }
}

async function record() {
  await world.positioning.requestAccess();
  await world.recorder.record();
}

async function save() {
  await world.recorder.save('Test');
  return (await world.tracks.saved())[0];
}

beforeEach(async () => {
  jest.useFakeTimers();
  world = await launchWorld();
});

describe('what the user stands on', () => {
  test('is on a parcel, or beside a public one within the accuracy taken as 10 to 20 m', async () => {
    await world.download();
    const survey = (x, accuracyM) => world.survey(fixAt(at(x, 150), 0, accuracyM));
    expect(await survey(1, 5)).toMatchObject({ kind: 'on', lead: { reference: ROAD.reference } });
    expect(await survey(12, 3)).toMatchObject({
      kind: 'beside',
      lead: { parcelClass: 'road', distanceM: expect.closeTo(9, 1) },
      under: { reference: numbered(45) },
    });
    expect(await survey(14, 3)).toMatchObject({ kind: 'on', lead: { parcelClass: 'private' } });
    expect(await Promise.all([survey(22, 45), survey(24, 45), survey(5000, 5)])).toMatchObject([
      { kind: 'beside' },
      { kind: 'on' },
      { kind: 'notDownloaded' },
    ]);
  });

  test('comes online from grid cells, with no request for each fix', async () => {
    await record();
    await walk(...Array.from({ length: 40 }, (_, step) => at(1, 110 + step * 2)));
    expect((await storedPoints()).at(-1).ground).toBe('road');
    expect(world.sent(/typenames/)).toEqual(world.requests);
    expect(world.requests.length).toBeLessThanOrEqual(4);
  });
});

describe('the position', () => {
  test('is old when remembered from before, or when fixes stop', async () => {
    await record();
    world.phone.sendFix(fixAt(at(0, 0), -600));
    expect(world.positioning.store.getState().isOld).toBe(true);
    await walk(at(0, 500));
    expect(world.positioning.store.getState().isOld).toBe(false);
    await pause(15);
    expect(world.positioning.store.getState().isOld).toBe(true);
    expect(await storedPoints()).toHaveLength(1);
  });

  test('still records on a phone whose clock runs ahead', async () => {
    await record();
    [0, 1, 2].forEach(step => world.phone.sendFix(fixAt(at(0, step * 20), step * 5 - 3600)));
    await pause(1);
    expect(await storedPoints()).toHaveLength(2);
  });
});

test('after a crash the track is there, paused, with its points, and can go on', async () => {
  await record();
  await walk(at(0, 0), at(0, 20), at(0, 40));
  await world.launch();
  expect(recording()).toMatchObject({
    pausedBy: 'restart',
    track: { state: 'paused', durationS: 10 },
    trail: [{ line: { length: 3 } }],
  });
  await record();
  await walk(at(0, 500), at(0, 520));
  expect((await storedPoints()).map(point => point.segment)).toEqual([0, 0, 0, 1, 1]);
  expect((await save()).distanceM).toBeCloseTo(60, 0);
});

test('the gap across a pause is neither counted, timed nor drawn', async () => {
  const north = latitude => ({ latitude, longitude: -3 });
  await record();
  await walk(north(39.9998), north(40));
  await world.recorder.pause();
  await pause(600);
  await record();
  await walk(north(40.01), north(40.0102));
  const track = await save();
  expect(track).toMatchObject({ distanceM: expect.closeTo(44.5, 0), durationS: 20 });
  expect(
    splitIntoStretches(await world.tracks.pointsOf(track.id)).map(({ line }) =>
      line.map(position => position[1]),
    ),
  ).toEqual([
    [39.9998, 40],
    [40.01, 40.0102],
  ]);
});

test('the distance is shared out by class, with unknown where there was no data', async () => {
  await world.download();
  world.set({ offline: true });
  await record();
  await walk(at(1, 190), at(1, 150), at(61, 150), at(61, 10), at(61, -90));
  const { road, private: field, unknown } = (await save()).metresByGround;
  expect([road, field, unknown].map(metres => Math.round(metres / 10) * 10)).toEqual([
    40, 200, 100,
  ]);
});

test('a failed write is shown, and its points are written once storage is back', async () => {
  world = createWorld();
  const ports = world.newPorts();
  let isFull = false;
  const open = async name => {
    const database = await ports.databases.open(name);
    return {
      ...database,
      batch: statements =>
        isFull ? Promise.reject(new Error('full')) : database.batch(statements),
    };
  };
  await world.launch({ ...ports, databases: { ...ports.databases, open } });
  await record();
  isFull = true;
  await walk(at(0, 0), at(0, 20));
  await expect(save()).rejects.toThrow('full');
  expect(recording()).toMatchObject({ writeFailed: true, track: { state: 'paused' } });
  isFull = false;
  expect((await save()).distanceM).toBeCloseTo(20, 0);
  expect(await storedPoints()).toHaveLength(2);
});

test('in any order of events, points are stored only while recording in the foreground', async () => {
  const events = fc.array(
    fc.constantFrom(
      'record',
      'record',
      'pause',
      'leave',
      'return',
      'fix',
      'fix',
      'fix',
      'crash',
      'discard',
    ),
    { minLength: 10, maxLength: 30 },
  );
  const NEXT = {
    idle: { record: 'recording' },
    recording: { pause: 'paused', leave: 'away', crash: 'paused', discard: 'idle' },
    paused: { record: 'recording', discard: 'idle' },
    away: { return: 'recording', crash: 'paused' },
  };
  await fc.assert(
    fc.asyncProperty(events, async sequence => {
      world = await launchWorld();
      let [state, points, y] = ['idle', 0, 0];
      const actions = {
        record,
        pause: () => world.recorder.pause(),
        discard: () => world.recorder.discard(),
        leave: () => world.set({ inBackground: true }),
        return: () => world.set({ inBackground: false }),
        fix: () => walk(at(0, (y += 20))),
        crash: () => world.launch(),
      };
      for (const event of sequence) {
        if (
          world.phone.conditions.getState().inBackground &&
          ['record', 'pause', 'discard'].includes(event)
        ) {
          continue;
        }
        await actions[event]();
        await pause(1);
        points =
          event === 'discard' ? 0 : points + Number(event === 'fix' && state === 'recording');
        state = NEXT[state][event] ?? state;

        const stored = await storedPoints();
        expect(stored).toHaveLength(points);
        expect(recording().track?.state ?? 'idle').toBe(state === 'away' ? 'paused' : state);
        expect(recording().track?.distanceM ?? 0).toBeCloseTo(
          stored.reduce((sum, point) => sum + point.step_m, 0),
        );
        expect([world.phone.isWatchingPosition(), world.phone.isAwake()]).toEqual(
          Array(2).fill(state === 'recording'),
        );
      }
    }),
    { ...SEEDED, numRuns: 40 },
  );
});
