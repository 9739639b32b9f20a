import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGenerator } from '@/hooks/useGenerator';
import { useOnline } from '@/hooks/usePhone';
import { useFormat } from '@/hooks/useSettings';
import { TARGET_KM, type GeneratedShape } from '@/lib/generator/waypoints';
import type { RouteDraft } from '@/lib/track/build';
import { dotted, plain } from '@/utils/numbers';
import { Button } from '../common/Button';
import { Card, Column } from '../common/Layout';
import { LinkCard } from '../common/LinkCard';
import { Notice } from '../common/Notice';
import { NumberField } from '../common/NumberField';
import { Body, Page } from '../common/Screen';
import { Segmented } from '../common/Segmented';
import { Note } from '../common/Text';
import { useHasTiles } from '../map/RouteMap';
import { CandidateMap } from './CandidateMap';
import { RoadCredit } from './RoadCredit';

const SHAPES: GeneratedShape[] = ['loop', 'outAndBack'];
const TARGET_M = { min: TARGET_KM.min * 1000, max: TARGET_KM.max * 1000 };

export function GeneratorScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const hasTiles = useHasTiles();
  const { start, setStart, locate, generate, candidates, problem, save } = useGenerator();
  const [targetM, setTargetM] = useState(50_000);
  const [isValid, setValid] = useState(true);
  const [shape, setShape] = useState(SHAPES[0]);
  const [picked, setPicked] = useState<RouteDraft>();
  const chosen = candidates.find((candidate) => candidate === picked) ?? candidates.at(0);

  const footer = (
    <>
      {!online && <Notice icon="cloud-offline-outline" title={t('generator.offline')} />}
      {problem && <Notice {...problem} />}
      {chosen && <Button label={t('generator.save')} tone="primary" scale="large" onPress={() => save(chosen)} />}
      <Button
        label={t('routes.generate')}
        tone={chosen ? 'plain' : 'primary'}
        scale={chosen ? 'regular' : 'large'}
        disabled={!online || !start || !isValid}
        onPress={() => generate(targetM, shape)}
      />
    </>
  );

  return (
    <Page title={t('generator.title')}>
      <Body footer={footer}>
        {(hasTiles || start) && <CandidateMap {...{ start, candidates, chosen }} onPickStart={setStart} />}
        {chosen && (
          <Column role="radiogroup" aria-label={t('generator.options')}>
            {candidates.map((candidate, i) => (
              <LinkCard
                key={i}
                role="radio"
                aria-checked={candidate === chosen}
                title={t('generator.option', { number: i + 1 })}
                lines={[
                  dotted(
                    format.distance(candidate.distanceM),
                    candidate.hasElevation && t('routes.gain', { height: format.height(candidate.gainM) }),
                  ),
                ]}
                endIcon={candidate === chosen ? 'checkmark-circle' : 'ellipse-outline'}
                onPress={() => setPicked(candidate)}
              />
            ))}
          </Column>
        )}
        <Card>
          <Button icon="locate-outline" label={t('generator.useLocation')} onPress={locate} />
          <Note>
            {start
              ? t('generator.startAt', { lat: plain(start.lat, 3), lon: plain(start.lon, 3) })
              : t(hasTiles && online ? 'generator.tapHint' : 'generator.needsLocation')}
          </Note>
          <NumberField
            label={t('detail.distance')}
            unit={format.units.distance}
            value={targetM}
            {...TARGET_M}
            step={5}
            onChange={setTargetM}
            onValidity={setValid}
          />
          <Segmented
            label={t('generator.shape')}
            options={SHAPES}
            value={shape}
            nameOf={(option) => t(`generator.shapes.${option}`)}
            onChange={setShape}
          />
        </Card>
        <RoadCredit />
      </Body>
    </Page>
  );
}
