import { routeOf, straight } from '@tests/support/tracks';
import { cleanName, findRoutes, nameFromFile, numberedName } from './names';

test.each([
  ['Lakes.gpx', 'Lakes'],
  ['Lakes.GPX', 'Lakes'],
  ['Lakes.gpx.xml', 'Lakes'],
  ['Lakes.fit.fit', 'Lakes'],
  ['St. Anton', 'St. Anton'],
  ['007.fit', '007'],
  ['.gpx', ''],
  [`${'a'.repeat(70)}.gpx`, 'a'.repeat(60)],
])('the file %s is named %s', (file, name) => expect(nameFromFile(file)).toBe(name));

test('a name is one line, and is never cut inside an emoji', () => {
  expect(cleanName(' A\n\tB\u0000 ')).toBe('A B');
  expect(cleanName(`${'a'.repeat(59)}🚲`)).toBe('a'.repeat(59));
  expect(numberedName('a'.repeat(60), 12)).toBe(`${'a'.repeat(55)} (12)`);
});

describe('the list', () => {
  const routes = ['Zürich Straße', 'étape 10', 'Étape 9', 'Łódź (east)'].map((name, i) =>
    routeOf(straight(0, 1000 * [2, 4, 1, 3][i]), { name, createdAt: `2027-01-0${i + 1}T00:00:00.000Z` }),
  );
  const found = (...query: Parameters<typeof findRoutes>) =>
    findRoutes(...query).map((route) => routes.findIndex(({ name }) => name === route.name));

  test.each([
    ['ZURICH', [0]],
    [' strasse  zü ', [0]],
    ['e\u0301tape', [2, 1]],
    ['lodz (', [3]],
    ['.*', []],
  ])('is searched for "%s" ignoring case and accents', (query, expected) => {
    expect(found(routes, query, 'newest')).toEqual(expected);
  });

  test('is sorted by newest, name or distance, starred routes first', () => {
    expect(found(routes, '', 'newest')).toEqual([3, 2, 1, 0]);
    expect(found(routes, '', 'name')).toEqual([2, 1, 3, 0]);
    expect(found(routes, '', 'distance')).toEqual([2, 0, 3, 1]);
    expect(
      found(
        routes.map((route, i) => ({ ...route, starred: i === 1 })),
        '',
        'distance',
      ),
    ).toEqual([1, 2, 0, 3]);
  });
});
