import { MAX_NAME_LENGTH, type RouteSummary } from './route';

/** One line of at most `maxLength` characters, never cut inside an emoji's surrogate pair. Empty when nothing is left. */
export function cleanName(text: string, maxLength = MAX_NAME_LENGTH): string {
  // eslint-disable-next-line no-control-regex -- control characters cannot be written to XML
  const line = text.replace(/[\s\u0000-\u001f\ufffe\uffff]+/g, ' ').trim();
  return line
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}

/** "Lakes.GPX" and the "Lakes.gpx.xml" that some browsers save are both "Lakes"; "St. Anton" stays whole. */
export const nameFromFile = (fileName: string): string =>
  cleanName(fileName.replace(/(\.(gpx|fit|xml|txt|bin))+$/i, ''));

/** "Lakes (2)", with room made for the number. */
export function numberedName(name: string, number: number): string {
  const suffix = ` (${number})`;
  return cleanName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
}

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ı: 'i' };

const fold = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđæœı]/g, (letter) => PLAIN_LETTERS[letter]);

export const ROUTE_ORDERS = ['newest', 'name', 'distance'] as const;
export type RouteOrder = (typeof ROUTE_ORDERS)[number];

interface Listed {
  route: RouteSummary;
  /** The name as it sorts, with its numbers padded so that stage 9 comes before stage 10. */
  key: string;
}

const ascending = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

const COMPARE: Record<RouteOrder, (a: Listed, b: Listed) => number> = {
  newest: (a, b) => ascending(b.route.createdAt, a.route.createdAt),
  name: (a, b) => ascending(a.key, b.key),
  distance: (a, b) => a.route.distanceM - b.route.distanceM,
};

/** The routes whose name holds every word of `query`, ignoring case and accents, starred ones first. */
export function findRoutes(routes: readonly RouteSummary[], query: string, order: RouteOrder): RouteSummary[] {
  const words = fold(query).split(/\s+/);
  return routes
    .map((route) => ({ route, folded: fold(route.name) }))
    .filter(({ folded }) => words.every((word) => folded.includes(word)))
    .map(({ route, folded }) => ({ route, key: folded.replace(/\d+/g, (digits) => digits.padStart(12, '0')) }))
    .sort((a, b) => Number(b.route.starred) - Number(a.route.starred) || COMPARE[order](a, b))
    .map(({ route }) => route);
}
