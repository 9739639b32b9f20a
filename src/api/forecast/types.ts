import type { LatLon } from '@/lib/geo/sphere';
import type { HourlySeries } from '@/lib/wind/weather';

export const FORECAST_DAYS = 16;
/** The warning of ice looks back six hours, which at dawn reaches into yesterday. */
export const PAST_DAYS = 1;

/** Answers in the order asked, with null for a place without data. Throws `unreachable`, `busy` or `badReply`. */
export interface ForecastClient {
  /** From yesterday 00:00 UTC to the horizon. */
  forecast(places: readonly LatLon[]): Promise<(HourlySeries | null)[]>;
  /** At least the hours closest to every instant from `fromMs` to `toMs`. */
  past(places: readonly LatLon[], fromMs: number, toMs: number): Promise<(HourlySeries | null)[]>;
}
