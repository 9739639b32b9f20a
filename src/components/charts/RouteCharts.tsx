import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { typography } from '@/constants/theme';
import { useFormat } from '@/hooks/useSettings';
import { useWidth } from '@/hooks/useWidth';
import { clamp } from '@/lib/math';
import { momentAt } from '@/lib/wind/along';
import type { Analysis } from '@/lib/wind/analyse';
import { offsetAt } from '@/lib/wind/pacing';
import { moveCursor, useCursor } from '@/stores/cursor';
import { timeOrDay } from '@/utils/dates';
import { dotted } from '@/utils/numbers';
import { momentLines } from '@/utils/windText';
import { Card, Column } from '../common/Layout';
import { Note, Text } from '../common/Text';
import { Axis } from './Axis';
import { TerrainPlots, WeatherPlots } from './RoutePlots';
import { Scrubber } from './Scrubber';

/** A screen reader steps along the route by this much. */
const SPOKEN_STEP = 0.05;

function Readout({ analysis, nowMs }: { analysis: Analysis; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const share = useCursor((cursor) => cursor.share ?? 0);
  const moment = momentAt(analysis, share * analysis.pacing.leg.line.lengthM);
  const where = dotted(format.spot(moment.atM), timeOrDay(moment.etaMs, nowMs));
  const lines = momentLines(moment, format);
  return (
    <Column
      gap="hair"
      testID="chart-readout"
      accessible
      role="slider"
      aria-label={t('detail.charts.label')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      aria-valuetext={[where, ...lines].join('. ')}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        moveCursor(clamp(share + (nativeEvent.actionName === 'increment' ? SPOKEN_STEP : -SPOKEN_STEP), 0, 1))
      }
    >
      <Text variant="stat">{where}</Text>
      <Note style={styles.lines}>{lines.join('\n')}</Note>
    </Column>
  );
}

/** Wind, weather, elevation and gradient on one axis of distance and time. */
export function RouteCharts({ analysis, nowMs }: { analysis: Analysis; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const [width, onLayout] = useWidth();
  const { pacing, figures, departureMs } = analysis;
  const { profile, line } = pacing.leg;
  const hasCharts = figures !== null || profile !== null;
  return (
    <Card>
      {hasCharts && (
        <Column gap="md" onLayout={onLayout}>
          <Readout analysis={analysis} nowMs={nowMs} />
          <Scrubber width={width}>
            {figures && <WeatherPlots analysis={analysis} figures={figures} width={width} />}
            {profile && <TerrainPlots profile={profile} lengthM={line.lengthM} width={width} />}
          </Scrubber>
          <Axis lengthM={line.lengthM} timeAt={(atM) => departureMs + offsetAt(pacing, atM)} />
          <Note centred>{t('detail.charts.hint')}</Note>
        </Column>
      )}
      {!profile && <Text centred>{t('detail.charts.noElevation')}</Text>}
    </Card>
  );
}

// Room for a line that wraps, so that the charts do not jump under the finger.
const styles = StyleSheet.create({ lines: { minHeight: 4 * (typography.small.lineHeight ?? 0) } });
