import { codeOf } from '@/lib/failure';
import { DEFAULT_FUEL_PLAN } from '@/lib/fueling/plan';
import { measureLine } from '@/lib/geo/line';
import { finish } from '@/lib/job';
import { nextChange } from '@/lib/ride/ahead';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { buildRoute } from '@/lib/track/build';
import { createFakePhone, START_MS, steadyWind } from '@tests/support/fakeParts';
import { fixesFor } from '@tests/support/fixes';
import { EAST, EAST_LINE } from '@tests/support/sampleRoutes';
import { road, straight } from '@tests/support/tracks';
import { completeWind } from '../pastWind';
import { createServices } from '../services';

const idle = () => new Promise((resolve) => setImmediate(resolve));

/** The app with no screen mounted. */
async function launch(options = {}) {
  const phone = createFakePhone(options);
  const app = createServices(phone.parts);
  await app.ride.ready;
  const { ride, storage } = app;
  const ridden = { phone, app, ride, now: () => ride.store.getState() };
  return {
    ...ridden,
    async follow(points, changes = {}) {
      const { id } = await app.library.add(
        { draft: finish(buildRoute(points)), source: 'gpx', sourceRef: null },
        'Test route',
      );
      await storage.routes.update(id, (route) => ({ ...route, ...changes }));
      ride.follow(await storage.routes.load(id), 'forward');
      await idle();
      return id;
    },
    async pedal(seconds, more = {}, line = EAST_LINE) {
      await phone.deliver(fixesFor(phone, line, seconds, more));
      await idle();
    },
    relaunch: () => launch({ store: phone.store, nowMs: phone.nowMs + HOUR_MS }),
  };
}

describe('recording', () => {
  test.each([600, 601, 603, 604])(
    'rider report 18: killed after %i fixes, the ride comes back paused with at most 10 s lost',
    async (seconds) => {
      const { ride, pedal, relaunch } = await launch();
      await ride.record();
      await pedal(seconds);

      const next = await relaunch();
      expect(next.now()).toMatchObject({ restored: true, state: { phase: 'paused' } });
      expect(next.phone.gps).toBe('off');
      const { id, elapsedMs } = await next.ride.finish();
      expect(elapsedMs).toBeGreaterThanOrEqual((seconds - 10) * 1000);
      expect(elapsedMs).toBeLessThanOrEqual(seconds * 1000);
      expect((await next.app.storage.rides.load(id)).points.length).toBeGreaterThanOrEqual(seconds - 10);
      expect((await next.relaunch()).now().state.phase).toBe('idle');
    },
  );

  test('rider report 22: hour six writes as many bytes as minute two, and GPS and the screen lock end with the ride', async () => {
    const { ride, phone, pedal } = await launch();
    const line = measureLine(straight(90, 160_000));
    const bytesOfAMinute = async (minute) => {
      const before = phone.store.bytesWritten;
      await pedal(60, { fromM: minute * 420 }, line);
      return phone.store.bytesWritten - before;
    };
    await ride.record();
    expect([phone.gps, phone.isAwake]).toEqual(['record', true]);
    const bytes = [];
    for (let minute = 0; minute < 356; minute++) bytes.push(await bytesOfAMinute(minute));
    expect(bytes[355] / bytes[1]).toBeLessThan(1.1);
    await ride.finish();
    expect([phone.gps, phone.isAwake]).toEqual(['off', false]);
  });

  test('without a ride, GPS runs only while the tab is showing on screen', async () => {
    const { ride, phone } = await launch();
    const modes = [phone.gps];
    for (const step of [
      () => ride.setShowing(true),
      () => phone.foreground.set(false),
      () => phone.foreground.set(true),
      () => ride.setShowing(false),
    ]) {
      await step();
      await idle();
      modes.push(phone.gps);
    }
    expect(modes).toEqual(['off', 'watch', 'off', 'watch', 'off']);
  });

  test('while storage refuses, the ride goes on and says so; Stop keeps it until it can be saved', async () => {
    const { ride, phone, pedal, now, app } = await launch();
    phone.store.dieAtWrite(1);
    await ride.record();
    await pedal(100);
    expect(now().saveFailed).toBe(true);
    expect(codeOf(await ride.finish().catch((error) => error))).toBe('saveFailed');
    expect(now().state.phase).toBe('paused');

    phone.store.heal();
    const { id, distanceM } = await ride.finish();
    expect(distanceM).toBeCloseTo(99 * 7, 0);
    expect((await app.storage.rides.load(id)).points).toHaveLength(100);
  });

  test('a ride does not start when the GPS cannot', async () => {
    const { ride, phone, now } = await launch();
    phone.parts.locator.setMode = () => Promise.reject(new Error('Not on screen'));
    expect(codeOf(await ride.record().catch((error) => error))).toBe('locationFailed');
    expect(now().state.phase).toBe('idle');
  });

  test('deleting its route harms neither the ride, nor its recovery, nor its record', async () => {
    const { ride, app, follow, pedal, relaunch } = await launch();
    const id = await follow(EAST);
    await ride.record();
    await pedal(60);
    await app.storage.routes.remove(id);
    const next = await relaunch();
    expect(next.now().guide.leg.line.lengthM).toBeCloseTo(50_000, -1);
    expect(next.now().state.progress.atM).toBeGreaterThan(350);
    expect(await next.ride.finish()).toMatchObject({ routeId: id, routeName: 'Test route', direction: 'forward' });
  });

  test('Stop tapped twice saves one ride', async () => {
    const { ride, pedal, app } = await launch();
    await ride.record();
    await pedal(30);
    await Promise.all([ride.finish(), ride.finish()]);
    expect((await app.storage.rides.list()).summaries).toHaveLength(1);
  });
});

describe('wind', () => {
  const byHour = (place, timeMs) => steadyWind(2 + Math.round((timeMs - START_MS) / HOUR_MS), 90)(place, timeMs);

  test('the live wind is fetched every 10 minutes for a rounded place, and the route’s forecast every hour', async () => {
    const { ride, phone, follow, pedal } = await launch();
    await follow(EAST);
    await ride.record();
    await pedal(65 * 60);
    expect(phone.forecastRequests.filter((places) => places.length === 1)).toHaveLength(7);
    expect(phone.forecastRequests.filter((places) => places.length > 1)).toHaveLength(2);
    for (const { lat, lon } of phone.forecastRequests.flat())
      expect([lat, lon]).toEqual([+lat.toFixed(2), +lon.toFixed(2)]);
  });

  test('opened the next day in another town, it asks for the wind there and not at the last known place', async () => {
    const { ride, phone, pedal } = await launch();
    await ride.setShowing(true);
    await pedal(3);
    await ride.setShowing(false);
    phone.advanceTo(phone.nowMs + 20 * HOUR_MS);
    await ride.setShowing(true);
    await pedal(3, {}, measureLine(straight(0, 1000, { from: { lat: 52.5, lon: 13.4 } })));
    expect(phone.forecastRequests).toEqual([[{ lat: 48.1, lon: 11.5 }], [{ lat: 52.5, lon: 13.4 }]]);
  });

  test('rider report 9: offline, the last value is kept as stale, and after an hour the cache follows the clock', async () => {
    const { ride, phone, pedal, now } = await launch({ weather: byHour });
    await ride.record();
    await pedal(60, { speedMs: 2 });
    expect(now().wind).toMatchObject({ stale: false, sample: { windSpeedMs: 2 } });
    phone.online.set(false);
    await pedal(45 * 60, { speedMs: 2, fromM: 120 });
    expect(now().wind).toMatchObject({ stale: true, sample: { windSpeedMs: 2 } });
    await pedal(81 * 60, { speedMs: 2, fromM: 5520 });
    expect(now().wind).toMatchObject({ stale: true, fetchedAtMs: START_MS + 1000, sample: { windSpeedMs: 4 } });
  });

  test('a whole ride with no signal has wind from the forecast cached before it', async () => {
    const { ride, phone, follow, pedal, now } = await launch({ weather: steadyWind(4, 90) });
    await follow(EAST);
    phone.online.set(false);
    await ride.record();
    await pedal(7000);
    expect(nextChange(now().ahead, 49_000)).toEqual({ spell: 'head', inM: null });
    expect((await ride.finish()).wind).toMatchObject({ headPct: 100, knownPct: 100 });
  });

  test('rider report 6: before Start, at km 7 of a route that turns downwind at km 10', async () => {
    const points = road([
      [0, 10_000],
      [135, 10_000],
    ]);
    const { ride, follow, pedal, now } = await launch({ weather: steadyWind(5, 0) });
    await follow(points);
    await ride.setShowing(true);
    await pedal(1, { fromM: 7000 }, measureLine(points));
    const { spell, inM } = nextChange(now().ahead, now().state.progress.atM);
    expect([now().state.phase, spell, Math.round(inM / 10)]).toEqual(['idle', 'tail', 300]);
  });

  test('a ride without wind is unknown, not zero, until the wind of its hours can be fetched and stored', async () => {
    const { ride, phone, pedal, app } = await launch({ weather: steadyWind(4, 270) });
    phone.online.set(false);
    await ride.record();
    await pedal(300);
    const { id, wind } = await ride.finish();
    const parts = { forecasts: app.forecasts, rides: app.storage.rides };
    expect(wind).toBeNull();
    await expect(completeWind(await parts.rides.load(id), parts)).rejects.toThrow('unreachable');

    phone.online.set(true);
    await completeWind(await parts.rides.load(id), parts);
    expect(await parts.rides.load(id)).toMatchObject({
      windAddedLater: true,
      wind: { tailPct: 100, avgHeadMs: expect.closeTo(-4, 1) },
    });
  });
});

describe('alerts', () => {
  const titles = (phone) => phone.notifications.map(({ title }) => title);

  test('rider report 16: 80 m off the route in the background gives exactly one notification', async () => {
    const { ride, phone, follow, pedal } = await launch();
    await follow(EAST);
    await ride.record();
    phone.foreground.set(false);
    await pedal(120, { detours: [{ fromM: 140, toM: 700, asideM: 80 }] });
    expect([titles(phone), phone.buzzes]).toEqual([['Off route'], 0]);
  });

  test('each serious heads-up sends one notification, however often it is re-timed', async () => {
    const weather = (place, timeMs) =>
      steadyWind(5, 90, place.lon > 11.8 ? { gustMs: 17, isDay: false } : {})(place, timeMs);
    const { ride, phone, follow, pedal } = await launch({ weather });
    await follow(EAST);
    await ride.record();
    phone.foreground.set(false);
    await pedal(7000);
    expect(phone.notifications).toEqual([
      { title: 'Ahead on your route', body: expect.stringMatching(/^Gusts to 17 m\/s in (9\.9|10\.0) km$/) },
    ]);
  });

  test('fueling follows riding time: none while paused, a notification in the background, none after Stop', async () => {
    const { ride, phone, follow, pedal, now } = await launch();
    await follow(EAST, { fueling: DEFAULT_FUEL_PLAN });
    await ride.record();
    await pedal(15 * 60);
    await ride.pause();
    phone.advanceTo(phone.nowMs + HOUR_MS);
    await ride.record();
    await pedal(5 * 60 - 2, { fromM: 6300 });
    expect(now().alert).toBeNull();
    await pedal(3, { fromM: 8386 });
    expect(now().alert).toEqual({ title: 'Time to eat and drink', body: '20 g of carbohydrate and 167 ml' });
    expect([titles(phone), phone.buzzes]).toEqual([[], 1]);

    phone.foreground.set(false);
    // No fix comes in a tunnel, and the reminder is due all the same.
    phone.advanceTo(phone.nowMs + 20 * MINUTE_MS);
    await ride.finish();
    phone.advanceTo(phone.nowMs + HOUR_MS);
    expect(titles(phone)).toEqual(['Time to eat and drink']);
  });

  test('with notifications refused, a reminder still waits on screen', async () => {
    const { ride, phone, follow, pedal, now } = await launch();
    phone.parts.notifier.post = phone.parts.notifier.requestPermission = () => Promise.reject(new Error('Refused'));
    await follow(EAST, { fueling: { ...DEFAULT_FUEL_PLAN, intervalMin: 10 } });
    await ride.record();
    phone.foreground.set(false);
    await pedal(601);
    expect(now().alert.body).toBe('10 g of carbohydrate and 83 ml');
  });
});
