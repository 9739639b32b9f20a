import { fireEvent } from '@testing-library/react-native';
import { Failure } from '@/lib/failure';
import { DAY_MS } from '@/lib/time';
import { createFakePhone } from '@tests/support/fakeParts';
import { press, renderApp, screen, settle, type } from '@tests/support/renderApp';

const generateButton = () => screen.getByRole('button', { name: 'Generate' });

describe('the generator', () => {
  test('builds candidates from the rider’s location, and saving one opens Route detail', async () => {
    await renderApp(createFakePhone(), '/generate');
    expect(generateButton()).toBeDisabled();
    await press('Start from my location');
    await type('Distance', '301');
    expect(generateButton()).toBeDisabled();
    await type('Distance', '40');
    await press('Generate');
    expect(screen.getAllByText(/^Option \d$/)).toHaveLength(3);
    await press('Option 2');
    await press('Save this route');
    expect(screen.getByTestId('verdict')).toBeVisible();
    expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
    await press('Back');
    expect(screen.getByText('Generated')).toBeVisible();
  });

  test('takes its start from a tap on the map, and is disabled with a note offline', async () => {
    const phone = createFakePhone();
    phone.parts.system.hasMapKey = true;
    await renderApp(phone, '/generate');
    fireEvent(screen.getByTestId('google-map'), 'press', {
      nativeEvent: { coordinate: { latitude: 47.5, longitude: 9.25 } },
    });
    expect(screen.getByText('Start: 47.500, 9.250')).toBeVisible();
    expect(generateButton()).toBeEnabled();
    await settle(200, () => phone.online.set(false));
    expect(generateButton()).toBeDisabled();
    expect(screen.getByText(/You are offline/)).toBeVisible();
  });

  test('with neither map nor location, says what it needs', async () => {
    await renderApp(Object.assign(createFakePhone(), { access: 'denied' }), '/generate');
    await press('Start from my location');
    expect(screen.getByText(/The map is unavailable, so the start has to be your location/)).toBeVisible();
    expect(screen.getByText('Couldn’t get your location')).toBeVisible();
  });

  test('gives the spec’s message when the router fails', async () => {
    const phone = createFakePhone();
    for (const method of Object.keys(phone.parts.routeBuilder))
      phone.parts.routeBuilder[method] = () => Promise.reject(new Failure('unreachable'));
    await renderApp(phone, '/generate');
    await press('Start from my location');
    await press('Generate');
    expect(screen.getByText("Couldn't build a route here, try another distance")).toBeVisible();
  });
});

describe('Strava', () => {
  test('a default build first asks for the rider’s own application, and keeps it out of plain storage', async () => {
    const phone = createFakePhone();
    phone.parts.stravaApplication = null;
    await renderApp(phone);
    await press('Import');
    await press('From Strava');
    await press('Connect with Strava');
    expect(screen.getByText('The client ID is a number.')).toBeVisible();
    await type('Client ID', ' 12 345 ');
    await type('Client secret', 'my-own-secret');
    await press('Connect with Strava');
    expect(screen.getByText('Powered by Strava')).toBeVisible();
    expect([...phone.store.data.values()].join()).not.toMatch(/my-own-secret|access|refresh/i);
  });

  test('the same route twice asks "Replace or keep both?"', async () => {
    await renderApp();
    for (let i = 0; i < 2; i++) {
      await press('Add a route');
      await press('From Strava');
      await press(/ km · .* gain/);
      if (i === 0) await press('Back');
    }
    expect(screen.getByText('Replace or keep both?')).toBeVisible();
  });

  test('a rejected refresh prompts to reconnect', async () => {
    const phone = await renderApp(createFakePhone(), '/settings');
    await press('Connect with Strava');
    phone.nowMs += DAY_MS;
    phone.parts.stravaClient.refresh = () => Promise.reject(new Failure('stravaReconnect'));
    await press('Activities');
    expect(screen.getByRole('button', { name: 'Reconnect with Strava' })).toBeVisible();
  });
});
