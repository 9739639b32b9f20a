export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const kmhToMs = (kmh: number): number => kmh / 3.6;

/** How long `distanceM` takes at a steady `speedKmh`, in milliseconds. */
export const travelMs = (distanceM: number, speedKmh: number): number => (distanceM / kmhToMs(speedKmh)) * SECOND_MS;
