import { test as base, expect } from '@playwright/test';
import { serve } from '../../scripts/serve';
import { startBRouter } from '../stand-ins/brouter';
import { startOpenMeteo } from '../stand-ins/openMeteo';
import { startStrava } from '../stand-ins/strava';
import { steadyWind } from '../support/fakeParts';

export { expect };

async function createWorld() {
  const world = {
    weather: steadyWind(5, 0),
    /** Every outside host that the app has tried to reach. */
    hosts: new Set<string>(),
    openMeteo: await startOpenMeteo({ weather: (place, timeMs) => world.weather(place, timeMs) }),
    brouter: await startBRouter(),
    strava: await startStrava(),
  };
  return world;
}

/**
 * Serves the web build as it ships, and answers its requests to the real services from stand-ins. Any test fails if
 * the app turns to another host, throws, or writes an error or a secret to the console.
 */
export const test = base.extend<
  { world: Awaited<ReturnType<typeof createWorld>> },
  { sites: { app: string; demo: string } }
>({
  sites: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const [app, demo] = await Promise.all([serve('dist', 0), serve('.cache/demo', 0)]);
      await use({ app: app.url, demo: demo.url });
      [app, demo].forEach(({ close }) => close());
    },
    { scope: 'worker' },
  ],

  baseURL: ({ sites }, use) => use(sites.app),

  world: [
    async ({ context }, use) => {
      const world = await createWorld();
      const standIns = {
        'api.open-meteo.com': world.openMeteo,
        'brouter.de': world.brouter,
        'www.strava.com': world.strava,
      };
      const complaints: string[] = [];
      context.on('weberror', (error) => complaints.push(error.error().stack));
      context.on('console', (message) => {
        const isError = message.type() === 'error' && !message.text().startsWith('Failed to load resource');
        if (isError || message.text().includes('secret-')) complaints.push(message.text());
      });
      await context.route(
        ({ hostname }) => hostname !== 'localhost',
        async (route) => {
          const { hostname, pathname, search } = new URL(route.request().url());
          world.hosts.add(hostname);
          if (!(hostname in standIns)) return route.abort();
          await route.fulfill({
            response: await route.fetch({
              url: standIns[hostname].url + pathname + search,
              maxRedirects: 0,
              timeout: 0,
            }),
          });
        },
      );

      await use(world);
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await Promise.all(Object.values(standIns).map((standIn) => standIn.close()));
      expect([...world.hosts].filter((host) => !(host in standIns))).toEqual([]);
      expect(complaints).toEqual([]);
    },
    { auto: true },
  ],
});
