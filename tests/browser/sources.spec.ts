import { EAST } from '../support/sampleRoutes';
import { button, connectStrava, importRoute, tab, tap, text } from './actions';
import { expect, test } from './world';

test.use({ permissions: ['geolocation'], geolocation: { latitude: 48.1, longitude: 11.5, accuracy: 5 } });
test.beforeEach(({ page }) => page.goto('/'));

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('acceptance check 7: refusing the consent returns to Import and stores no link', async ({ page, world }) => {
  world.strava.account.approves = false;
  await connectStrava(page);
  await expect(text(page, 'GPX file')).toBeVisible();
  expect(world.strava.requests.map(({ path }) => path)).toEqual([expect.stringMatching(/authorize$/)]);
  expect(await stored(page)).not.toMatch(/strava/i);
});

test('acceptance check 8: an imported activity has the Strava badge, and stays after disconnecting', async ({
  page,
  world,
}) => {
  await connectStrava(page);
  await expect(text(page, 'Club route 1')).toBeVisible();
  await page.getByRole('radio', { name: 'Activities' }).click();
  await tap(page, /Morning Ride/);
  await expect(text(page, '11.1 km')).toBeVisible();
  expect(await stored(page)).not.toContain('secret-');

  await tap(page, 'Back');
  await tab(page, 'Settings');
  await tap(page, 'Disconnect');
  await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
  await expect(text(page, 'Not connected')).toBeVisible();
  expect(world.strava.account.refreshToken).toBeNull();
  await tab(page, 'Routes');
  await expect(button(page, /Morning Ride.*Strava/)).toBeVisible();
});

test('acceptance check 12: fueling for 50 km, saved with its route', async ({ page }) => {
  await importRoute(page, EAST);
  await tap(page, 'Fueling');
  await expect(text(page, '120 g and 1000 ml')).toBeVisible();
  await expect(page.getByText('20 g · 167 ml')).toHaveCount(6);
  await page.getByRole('textbox', { name: 'Fluid' }).fill('1 200');
  await expect(page.getByText(/^Saved\./)).toBeVisible();
  await page.reload();
  await expect(text(page, '120 g and 2400 ml')).toBeVisible();
});

test('the generator asks one request at a time, and its saved route opens', async ({ page, context, world }) => {
  await tap(page, 'Generate');
  await tap(page, 'Start from my location');
  await context.setOffline(true);
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await expect(button(page, 'Generate')).toBeDisabled();
  await context.setOffline(false);
  await tap(page, 'Generate');
  await page.getByRole('radio', { name: /Option 3/ }).click();
  await tap(page, 'Save this route');
  await expect(page.getByTestId('verdict')).toContainText('Both similar');
  expect(world.brouter.mostAtOnce).toBe(1);
  expect(world.brouter.requests.length).toBeLessThanOrEqual(9);
});
