import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useSettings';
import type { Analysis } from '@/lib/wind/analyse';
import type { HazardKind } from '@/lib/wind/hazards';
import { headsUpsOf, slowerClock } from '@/lib/wind/headsUps';
import { durationMs } from '@/lib/wind/pacing';
import { duration, timeOrDay } from '@/utils/dates';
import { headsUpText } from '@/utils/headsUpText';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { Notice } from '../common/Notice';

const SHOWN_AT_FIRST = 3;

export const HAZARD_ICONS: Record<HazardKind, IconName> = {
  thunder: 'thunderstorm-outline',
  ice: 'snow-outline',
  gusts: 'warning-outline',
  snow: 'snow-outline',
  sideGusts: 'warning-outline',
  rain: 'rainy-outline',
  heat: 'sunny-outline',
  coldSummit: 'thermometer-outline',
  dark: 'moon-outline',
};

/** What to watch for, worst first. Nothing shows when nothing applies. */
export function HeadsUps({ analysis, nowMs }: { analysis: Analysis; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const [headsUps, lateMs] = useMemo(() => [headsUpsOf(analysis), slowerClock(analysis)?.lateMs] as const, [analysis]);
  const shown = showsAll ? headsUps : headsUps.slice(0, SHOWN_AT_FIRST);
  const hidden = headsUps.length - shown.length;
  const plannedEndMs = analysis.departureMs + durationMs(analysis.pacing);

  return (
    <>
      {shown.map((headsUp, i) => (
        <Notice
          key={i}
          testID="heads-up"
          icon={HAZARD_ICONS[headsUp.kind]}
          title={headsUpText(headsUp, format, nowMs)}
        />
      ))}
      {hidden > 0 && (
        <Button
          label={t('headsUp.more', { count: hidden })}
          tone="quiet"
          scale="small"
          onPress={() => setShowsAll(true)}
        />
      )}
      {lateMs !== undefined && (
        <Notice
          quiet
          icon="hourglass-outline"
          title={t('headsUp.slower', { late: duration(lateMs), time: timeOrDay(plannedEndMs + lateMs, nowMs) })}
        />
      )}
    </>
  );
}
