import { SAMPLE_VIEW } from '../../dev/sample/plan';
import { insideParcel } from '../../dev/scripts/driveApp';
import { expect, test } from './app';

test('acceptance 1: first launch shows the disclaimer, then Spain and empty lists', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('independent of any government body')).toBeVisible();
  await app.button('I understand').click();
  await expect
    .poll(() => app.preview('camera'))
    .toMatchObject({
      latitude: expect.closeTo(40, 0),
      longitude: expect.closeTo(-2.5, 0),
      zoom: expect.closeTo(5, 0),
    });
  await app.tab('Tracks');
  await expect(page.getByText('No routes recorded yet')).toBeVisible();
  await app.tab('Offline areas');
  await expect(page.getByText('No offline areas')).toBeVisible();
  await app.reload();
  await expect(app.button('I understand')).toBeHidden();
});

test('acceptance 2: parcel 9012 is a rural public road, in green', async ({ app }) => {
  await app.open();
  await app.tap(insideParcel(9012), 16);
  await expect(app.heading).toHaveText('Rural public roadPolygon 1 · Parcel 9012');
  await expect(app.heading).toHaveCSS('background-color', 'rgb(4, 120, 87)');
  await expect(app.sheet).toContainText('Based on the parcel number and the cadastre’s record');
  await expect.poll(async () => (await app.preview('scene')).highlights.length).toBeGreaterThan(0);
});

test('acceptance 3: parcel numbers map to their classes', async ({ app }) => {
  await app.open();
  for (const [number, label, colour] of [
    [9000, 'Public water domain', 'rgb(3, 105, 161)'],
    [9075, 'Protected livestock route', 'rgb(194, 65, 12)'],
    [9250, 'Other public domain', 'rgb(87, 96, 106)'],
    [45, 'Private property', 'rgb(185, 28, 28)'],
  ]) {
    await app.tap(insideParcel(number));
    await expect(app.heading).toHaveText(new RegExp(`^${label}.*Parcel ${number}$`));
    await expect(app.heading).toHaveCSS('background-color', colour);
    await app.button('Close').click();
  }
});

test('a stream numbered as a road leads with its recorded use', async ({ app }) => {
  await app.open();
  await app.tap(insideParcel(9020));
  await expect(app.heading).toContainText('Public water domain');
  await expect(app.sheet).toContainText('By parcel numberRural public road');
});

test('a near miss offers the track, and the disclaimer shows at every height', async ({
  app,
  page,
}) => {
  await app.open();
  await app.preview('moveMap', SAMPLE_VIEW);
  await expect.poll(async () => (await app.preview('scene')).parcels.length).toBeGreaterThan(0);
  await app.tap(SAMPLE_VIEW, 16);
  await expect(app.heading).toContainText('Private property');
  await expect(app.button(/Rural public road/)).toBeInViewport({ ratio: 1 });
  await app.button(/Rural public road/).click();
  await expect(app.heading).toContainText('8 m from the chosen pointRural public road');

  await expect(page.getByText('For information only')).toBeInViewport({ ratio: 1 });
  await app.drag(app.heading, 0, -350);
  await expect(page.getByText('Camino del Molino', { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('For information only')).toBeInViewport({ ratio: 1 });
});

test('a failing cadastre gives an error with a retry that works', async ({ app }) => {
  await app.open({ classColouring: false, overlayOn: false });
  await app.preview('set', { failingCadastre: true });
  await app.tap(insideParcel(9075));
  await expect(app.sheet).toContainText('under maintenance');
  await app.preview('set', { failingCadastre: false });
  await app.button('Retry').click();
  await expect(app.heading).toContainText('Protected livestock route');
});
