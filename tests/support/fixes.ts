import type { Line } from '@/lib/geo/line';
import { simulateRide, type SimulatedRide } from '@/lib/ride/simulator';

/** `seconds` of riding at 7 m/s, beginning a second from the phone's now. */
export function fixesFor(phone: { nowMs: number }, line: Line, seconds: number, more: Partial<SimulatedRide> = {}) {
  const ride = simulateRide({ line, speedMs: 7, startMs: phone.nowMs + 1000, ...more });
  return Array.from({ length: seconds }, () => ride.next().value).filter(Boolean);
}
