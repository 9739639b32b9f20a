import { createFakePhone } from '@tests/support/fakeParts';
import { press, renderApp, screen } from '@tests/support/renderApp';

const hasLink = (phone) => [...phone.store.data.keys()].some((key) => /strava/i.test(key));

test('acceptance check 7: cancelling the consent returns to Import and stores no link', async () => {
  const phone = createFakePhone();
  phone.parts.consent.open = jest.fn(async () => null);
  await renderApp(phone);
  await press('Import');
  await press('From Strava');
  expect(phone.parts.consent.open).toHaveBeenCalledTimes(1);
  expect(screen.getByText('GPX file')).toBeVisible();
  expect(screen).toHavePathname('/');
  expect(hasLink(phone)).toBe(false);
});

test('acceptance check 8: an imported activity has the Strava badge, and stays after disconnecting', async () => {
  const phone = await renderApp();
  await press('Import');
  await press('From Strava');
  await press('Activities');
  await press(/ km · .* gain/);
  await press('Back');
  expect(screen.getByText('Strava')).toBeVisible();
  expect(hasLink(phone)).toBe(true);

  await press('Settings');
  await press('Disconnect');
  await press('Disconnect');
  expect(screen.getByText('Not connected')).toBeVisible();
  expect(hasLink(phone)).toBe(false);
  await press('Routes');
  expect(screen.getByText('Strava')).toBeVisible();
});
