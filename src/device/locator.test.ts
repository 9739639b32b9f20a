import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { createServices } from '@/services/services';
import { createFakePhone } from '@tests/support/fakeParts';
import { fixesFor } from '@tests/support/fixes';
import { EAST_LINE } from '@tests/support/sampleRoutes';
import { createLocator } from './locator';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => {
  const task = { isStarted: false };
  return {
    ...jest.requireActual('expo-location'),
    task,
    hasStartedLocationUpdatesAsync: async () => task.isStarted,
    startLocationUpdatesAsync: jest.fn(async () => (task.isStarted = true)),
    stopLocationUpdatesAsync: async () => (task.isStarted = false),
    getForegroundPermissionsAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(async () => true),
  };
});

async function launch() {
  const phone = createFakePhone();
  const app = createServices({ ...phone.parts, locator: createLocator() });
  await app.ride.ready;
  return { phone, app, runTask: defineTask.mock.lastCall[1] };
}

test('the background task records batches with no screen mounted, and ends with the ride', async () => {
  const { phone, app, runTask } = await launch();
  await app.ride.record();
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    defineTask.mock.lastCall[0],
    expect.objectContaining({
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: 'Recording your ride' }),
    }),
  );

  phone.foreground.set(false);
  const locations = fixesFor(phone, EAST_LINE, 100).map(({ lat, lon, timeMs }) => ({
    timestamp: timeMs,
    coords: { latitude: lat, longitude: lon, altitude: 500, accuracy: 5, speed: 7 },
  }));
  await runTask({ data: undefined, error: { message: 'Position unknown' } });
  while (locations.length > 0) await runTask({ data: { locations: locations.splice(0, 10) } });
  expect((await app.storage.journal.recover()).points).toHaveLength(100);
  expect((await app.ride.finish()).distanceM).toBeCloseTo(99 * 7, 0);
  expect(Location.task.isStarted).toBe(false);
});

test('a task that outlived the app is stopped at launch', async () => {
  Location.task.isStarted = true;
  await launch();
  expect(Location.task.isStarted).toBe(false);
});

test.each([
  [{ granted: false, status: 'undetermined' }, true, 'undetermined'],
  [{ granted: false, status: 'denied' }, true, 'denied'],
  [{ granted: true, android: { accuracy: 'coarse' } }, true, 'approximate'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, true, 'approximate'],
  [{ granted: true, android: { accuracy: 'fine' } }, false, 'switchedOff'],
  [{ granted: true, ios: { accuracy: 'full' } }, true, 'granted'],
])('permission %j with location services %j is %s', async (permission, isOn, access) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(isOn);
  expect(await createLocator().access()).toBe(access);
});
