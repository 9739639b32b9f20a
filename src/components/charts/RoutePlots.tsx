import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/useSettings';
import { rangeOf } from '@/lib/math';
import { gradeAt, gradeRange, heightAt, type Profile } from '@/lib/track/profile';
import { momentAt, windAlong } from '@/lib/wind/along';
import type { Analysis, Figures } from '@/lib/wind/analyse';
import { intoColumns } from '@/utils/columns';
import { dotted, percent, signed, span } from '@/utils/numbers';
import { atLeast, Bars, columnsIn, Curve, Plot } from './Plot';
import { WindPlot } from './WindPlot';

/** The distance that each column stands for. */
const columnsAlong = (lengthM: number, width: number): number[] =>
  Array.from({ length: columnsIn(width) }, (_, i) => (i * lengthM) / (columnsIn(width) - 1));

export const WeatherPlots = memo(function WeatherPlots({
  analysis,
  figures,
  width,
}: {
  analysis: Analysis;
  figures: Figures;
  width: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { segments, line } = analysis.pacing.leg;
  const size = { width, height: 52 };
  const weather = columnsAlong(line.lengthM, width).map((atM) => momentAt(analysis, atM).weather);
  const rain = weather.map((sample) =>
    sample?.rainProbPct ? { value: sample.rainProbPct, color: colors.rain } : null,
  );
  const note = dotted(
    format.temps(figures.tempC),
    t('detail.charts.rainUpTo', { rain: percent(figures.maxRainProbPct) }),
  );
  return (
    <>
      <WindPlot
        columns={intoColumns(windAlong(analysis), (_, i) => segments[i].startM, line.lengthM, columnsIn(width))}
        width={width}
      />
      <Plot title={t('detail.charts.weather')} note={note} size={size}>
        <Bars bars={rain} range={{ min: 0, max: 100 }} size={size} />
        {figures.tempC && (
          <Curve
            values={weather.map((sample) => sample?.tempC ?? null)}
            range={atLeast(figures.tempC, 8)}
            size={size}
            color={colors.caution}
          />
        )}
      </Plot>
    </>
  );
});

/** These depend on no departure, and are drawn once. */
export const TerrainPlots = memo(function TerrainPlots({
  profile,
  lengthM,
  width,
}: {
  profile: Profile;
  lengthM: number;
  width: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const columns = columnsAlong(lengthM, width);
  const heights = rangeOf(profile.eleM) ?? { min: 0, max: 0 };
  const grades = gradeRange(profile);
  const reach = Math.max(4, grades.max, -grades.min);
  const bars = columns
    .map((atM) => gradeAt(profile, atM))
    .map((value) => (value === null ? null : { value, color: value > 0 ? colors.soft : colors.rain }));
  const [tall, short] = [
    { width, height: 64 },
    { width, height: 48 },
  ];
  return (
    <>
      <Plot title={t('detail.charts.elevation')} note={format.heights(heights)} size={tall}>
        <Curve
          values={columns.map((atM) => heightAt(profile, atM))}
          range={atLeast(heights, 60)}
          size={tall}
          color={colors.action}
          fill={colors.actionWash}
        />
      </Plot>
      <Plot title={t('detail.charts.gradient')} note={`${span(grades, signed)}%`} size={short}>
        <Bars bars={bars} range={{ min: -reach, max: reach }} size={short} />
      </Plot>
    </>
  );
});
