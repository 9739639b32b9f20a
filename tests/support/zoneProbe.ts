// Run as a process of its own, since a time zone is fixed when Node starts. Prints an analysis of the night on which
// Berlin's clocks go back.
import { readGpx } from '@/lib/formats/readGpx';
import { finish } from '@/lib/job';
import { windAlong } from '@/lib/wind/along';
import { headsUpsOf } from '@/lib/wind/headsUps';
import { rate } from '@/lib/wind/rating';
import { gpxDocument, utf8 } from './files';
import { winding } from './tracks';
import { outing } from './weather';

const zeroMs = Date.UTC(2026, 9, 24, 20);
const { at } = outing(winding(60_000, 600), (hour) => ({ windSpeedMs: Math.abs(hour % 20), isDay: hour > 9 }), {
  zeroMs,
});
const strip = Array.from({ length: 12 }, (_, hour) => at(hour));
const zoneless = gpxDocument('<rte><rtept lat="1" lon="1"><time>2025-06-01T09:00:00</time></rtept></rte>');

console.log(
  JSON.stringify({
    offsetsMin: [strip[0], strip[11]].map(({ departureMs }) => -new Date(departureMs).getTimezoneOffset()),
    results: {
      zonelessMs: finish(readGpx(utf8(zoneless))).parts[0][0].timeMs,
      firstWindsMs: strip.map(({ forward }) => windAlong(forward)[0]?.windSpeedMs),
      ratings: strip.map(rate),
      headsUps: strip.map(({ forward }) => headsUpsOf(forward)),
    },
  }),
);
