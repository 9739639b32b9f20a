import type { Tally } from '@/lib/ride/machine';
import type { RidePoint, RideStart } from '@/lib/ride/session';
import type { Route } from '@/lib/track/route';
import type { PlaceForecast } from '@/lib/wind/weather';

/** The part of AsyncStorage that the app uses. Only a single `setItem` is taken to be atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Small values in the keychain or keystore. Keys hold only letters, digits, `_`, `.` and `-`. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** A record that is there but cannot be read. It stays untouched until the rider removes it. */
export interface Unreadable {
  id: string;
  why: 'damaged' | 'newerFormat';
}

export interface Listing<Summary> {
  summaries: Summary[];
  unreadable: Unreadable[];
}

/** Records with a track. Every change is all or nothing, and every method throws a Failure. */
export interface Shelf<Summary extends { id: string }, Point> {
  /** Reads no track. */
  list(): Promise<Listing<Summary>>;
  load(id: string): Promise<Summary & { points: Point[] }>;
  /** Adds a record, or replaces the one with its id. */
  save(record: Summary & { points: Point[] }): Promise<Summary>;
  /** Changes a summary and leaves its track alone. */
  update(id: string, change: (summary: Summary) => Summary): Promise<Summary>;
  remove(id: string): Promise<void>;
}

/** One small value. Reading or writing one that is damaged or from a newer format throws; `remove` clears it. */
export interface Note<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** A ride that has been started and not yet saved. It has its own copy of its route. */
export interface OpenRide {
  start: RideStart;
  route: Route | null;
}

/** How far an open ride has got. */
export interface Checkpoint {
  tally: Tally;
  clockMs: number;
  /** Metres along the route, if the rider has been on it. */
  routeAtM: number | null;
}

export interface RideJournal {
  /** Notes a new ride. */
  open(ride: OpenRide): Promise<void>;
  /** Saves the ride so far. `points` only ever grows; the cost is that of the points not yet saved. */
  write(id: string, points: readonly RidePoint[], checkpoint: Checkpoint): Promise<void>;
  /** The ride that was open when the app last ran. One that has been saved since is closed instead. */
  recover(): Promise<(OpenRide & { points: RidePoint[]; checkpoint: Checkpoint | null }) | null>;
  close(id: string): Promise<void>;
  /** Open rides that cannot be recovered. `close` removes one. */
  unreadable(): Promise<Unreadable[]>;
}

/** Forecasts by rounded place. It is only a cache: an entry that cannot be read is a miss. */
export interface ForecastCache {
  get(keys: readonly string[]): Promise<(PlaceForecast | null)[]>;
  put(places: readonly PlaceForecast[]): Promise<void>;
  /** The keys of all entries, as `placeKey` writes them. */
  keys(): Promise<string[]>;
  /** Removes the entries whose hours are all past. */
  prune(nowMs: number): Promise<void>;
}
