import type { Line } from '../geo/line';
import { stage, type Job } from '../job';
import { floorIndex, type Range } from '../math';
import { cleanHeights, type Heights } from './heights';
import { GRADE_WINDOW_M, smoothProfile, type Profile } from './profile';
import type { TrackPoint } from './route';

export interface Elevation {
  heights: Heights;
  profile: Profile;
}

export function* elevationOf(line: Line<TrackPoint>): Job<Elevation | null> {
  const heights = yield* stage(cleanHeights(line), 0, 0.5);
  if (!heights) return null;
  const missing = ({ min, max }: Range): boolean => {
    const i = floorIndex(line.alongM, (min + max) / 2);
    return line.points[i].eleM === null || line.points[i + 1].eleM === null;
  };
  return { heights, profile: yield* stage(smoothProfile(heights, line.lengthM, missing), 0.5, 1) };
}

/** Above this the heights come from GPS or a coarse map, and must be smoothed before they are summed. */
const NOISY_ROUGHNESS_M = 0.27;
const CLEAN_REVERSAL_M = 2;
const NOISY_REVERSAL_M = 9;

export interface Climbing {
  gainM: number;
  lossM: number;
}

/** Sums whole climbs and descents. One ends where the height turns back by at least `reversalM`. */
function sumClimbs(eleM: ArrayLike<number>, reversalM: number): Climbing {
  const total = { gainM: 0, lossM: 0 };
  let [low, high] = [eleM[0], eleM[0]];
  let trend: 'up' | 'down' | null = null;
  for (let i = 1; i < eleM.length; i++) {
    const m = eleM[i];
    if (m > high) high = m;
    else if (m < low) low = m;
    if (trend !== 'up' && m - low >= reversalM) {
      if (trend) total.lossM += high - low;
      trend = 'up';
      high = m;
    } else if (trend !== 'down' && high - m >= reversalM) {
      if (trend) total.gainM += high - low;
      trend = 'down';
      low = m;
    }
  }
  if (trend) total[trend === 'up' ? 'gainM' : 'lossM'] += high - low;
  return total;
}

/** Smoothing clean heights loses real climbing and summing noisy ones invents it, so each gets its own treatment. */
export function climbingOf({ heights, profile }: Elevation): Climbing {
  if (heights.roughnessM <= NOISY_ROUGHNESS_M) return sumClimbs(heights.eleM, CLEAN_REVERSAL_M);
  const pointsPerWindow = (heights.eleM.length * GRADE_WINDOW_M) / (profile.stepM * profile.eleM.length);
  const noiseLeftM = heights.roughnessM / Math.sqrt(Math.max(1, pointsPerWindow));
  return sumClimbs(profile.eleM, Math.max(NOISY_REVERSAL_M, 8 * noiseLeftM));
}
