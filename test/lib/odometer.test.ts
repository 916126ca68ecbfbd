import { turnTowards } from '../../src/lib/heading';
import { createOdometer } from '../../src/lib/odometer';
import { at, fixAt } from '../support/land';

function record(points, everyS, accuracyM = 5) {
  const judge = createOdometer();
  const steps = points
    .map((point, index) => judge(fixAt(point, index * everyS, accuracyM, 0)))
    .filter(Boolean);
  return {
    stored: steps.length,
    metres: steps.reduce((sum, step) => sum + step.metres, 0),
    segments: steps.filter(step => step.startsSegment).length,
  };
}

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const north = latitude => ({ latitude, longitude: -3 });
const NULL_ISLAND = { latitude: 0, longitude: 0 };

test('ten minutes of standing still adds under 20 m', () => {
  const { metres, stored } = record(
    times(120, index => north(index % 2 ? 40.00004 : 40)),
    5,
    10,
  );
  expect(metres).toBeLessThan(20);
  expect(stored).toBe(120);
});

test('a slow walk counts in full, with a point every 5 seconds', () => {
  const { metres, stored } = record(
    times(1001, index => at(0, index * 0.5)),
    1,
  );
  expect(metres).toBeGreaterThan(490);
  expect(metres).toBeLessThan(503);
  expect(stored).toBe(201);
});

test('a ride gets a point every 10 m', () =>
  expect(
    record(
      times(21, index => at(0, index * 6)),
      1,
    ).stored,
  ).toBe(11));

test('accuracy of 50 m is kept, and worse is dropped', () => {
  expect([50, 50.1].map(accuracyM => record([at(0, 0)], 5, accuracyM).stored)).toEqual([1, 0]);
});

test('an impossible jump is dropped', () => {
  expect(record([north(40), NULL_ISLAND, north(40.0001)], 5)).toEqual({
    stored: 2,
    metres: expect.closeTo(11.1, 0),
    segments: 1,
  });
});

test('a stray first fix does not cost the rest of the walk', () => {
  expect(record([NULL_ISLAND, ...times(13, index => at(0, index * 20))], 5)).toMatchObject({
    metres: expect.closeTo(200, -1),
    segments: 2,
  });
});

test('the heading stays near north across it, and turns the short way', () => {
  let heading = null;
  for (const reading of [358, 2, 359, 1, 20, 340]) {
    heading = turnTowards(heading, reading);
    expect(Math.min(heading, 360 - heading)).toBeLessThan(15);
  }
  expect(turnTowards(90, 92)).toBe(90);
});
