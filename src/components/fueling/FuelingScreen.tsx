import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeRoute } from '@/hooks/routeActions';
import { useRouteSummary } from '@/hooks/useRoute';
import { useFormat, useSetting } from '@/hooks/useSettings';
import { DEFAULT_FUEL_PLAN, FUEL_LIMITS, scheduleFuel, type FuelPlan } from '@/lib/fueling/plan';
import { MINUTE_MS } from '@/lib/time';
import type { RouteSummary } from '@/lib/track/route';
import { routeShelf } from '@/stores/shelves';
import { duration } from '@/utils/dates';
import { dotted, grams, millilitres } from '@/utils/numbers';
import { Button } from '../common/Button';
import { Fact, Headline } from '../common/Figures';
import { Card } from '../common/Layout';
import { NumberField } from '../common/NumberField';
import { Body, Page } from '../common/Screen';
import { Loaded } from '../common/States';
import { Label, Note } from '../common/Text';

const FIELDS = [
  { key: 'carbsGPerH', unit: 'gH', step: 10 },
  { key: 'fluidMlPerH', unit: 'mlH', step: 50 },
  { key: 'intervalMin', unit: 'min', step: 5 },
] as const;

/** A tour of many days would list hundreds. The ride itself reminds to its end. */
const MOST_LISTED = 200;

/** Every change is saved at once, and switches the reminders on. */
function Planner({ route }: { route: RouteSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const usualKmh = useSetting('assumedSpeedKmh');
  const [plan, setPlan] = useState(route.fueling ?? DEFAULT_FUEL_PLAN);
  const { durationMin, total, reminders } = scheduleFuel(plan, route.distanceM, route.plan.speedKmh ?? usualKmh);
  const save = (fueling: FuelPlan | null): Promise<boolean> => changeRoute(route.id, () => ({ fueling }));

  function change(changed: FuelPlan): void {
    setPlan(changed);
    void save(changed);
  }

  const toggle = route.fueling ? (
    <Button label={t('fueling.clear')} scale="large" onPress={() => save(null)} />
  ) : (
    <Button label={t('fueling.save')} tone="primary" scale="large" onPress={() => save(plan)} />
  );

  return (
    <Body footer={toggle}>
      <Headline
        headline={t('fueling.headline', { carbs: grams(total.carbsG), fluid: millilitres(total.fluidMl) })}
        body={t('fueling.summary', { duration: duration(durationMin * MINUTE_MS) })}
      />
      <Card>
        {FIELDS.map(({ key, unit, step }) => (
          <NumberField
            key={key}
            label={t(`fueling.${key}`)}
            unit={{ symbol: t(`units.${unit}`) }}
            value={plan[key]}
            {...FUEL_LIMITS[key]}
            step={step}
            whole
            onChange={(value) => change({ ...plan, [key]: value })}
          />
        ))}
        {route.fueling && <Note>{t('fueling.saved')}</Note>}
      </Card>
      <Card gap="sm">
        <Label>{t('fueling.count', { count: reminders.length })}</Label>
        {reminders.length === 0 && <Note>{t('fueling.none')}</Note>}
        {reminders.slice(0, MOST_LISTED).map(({ atMin, atM, carbsG, fluidMl }) => (
          <Fact
            key={atMin}
            label={dotted(duration(atMin * MINUTE_MS), format.spot(atM))}
            value={dotted(grams(carbsG), millilitres(fluidMl))}
          />
        ))}
        {reminders.length > MOST_LISTED && <Note>{t('fueling.andSoOn')}</Note>}
      </Card>
    </Body>
  );
}

export function FuelingScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const route = useRouteSummary(id);
  return (
    <Page title={route.status === 'done' ? t('fueling.title', { name: route.value.name }) : ''}>
      <Loaded from={route} skeleton={[58, 240, 200]} onRetry={routeShelf.load}>
        {(value) => <Planner route={value} />}
      </Loaded>
    </Page>
  );
}
