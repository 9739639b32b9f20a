import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, windTextColors } from '@/constants/theme';
import { useNow } from '@/hooks/usePhone';
import { useRide, useSpeed } from '@/hooks/useRide';
import { useFormat } from '@/hooks/useSettings';
import { isStale } from '@/lib/ride/liveWind';
import { relativeWind } from '@/lib/wind/relative';
import { updatedLabel } from '@/utils/dates';
import { dotted, plain } from '@/utils/numbers';
import { compassText, gustAndTemp, windWords } from '@/utils/windText';
import { Column, Row } from '../common/Layout';
import { Label, Note, Text } from '../common/Text';
import { WindDial } from './WindDial';

function Speed(): ReactElement {
  const { t } = useTranslation();
  const { size, symbol } = useFormat().units.speed;
  const speed = useSpeed();
  const isKnown = typeof speed === 'number';
  return (
    <Column grow gap="hair" accessible testID="live-speed">
      {/* It fills the width as it is, so large text cannot enlarge it. */}
      <Text
        variant="speed"
        color={isKnown ? colors.text : colors.soft}
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {isKnown ? plain(speed / size, 1) : t('common.unknown')}
      </Text>
      {isKnown ? (
        <Label style={styles.unit}>{` ${symbol}`}</Label>
      ) : (
        <Note color={colors.caution}>{t(`ride.${speed}`)}</Note>
      )}
    </Column>
  );
}

/** Speed and the wind as the rider meets it: what half a second's look has to give. */
export function LivePanel(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useNow();
  const wind = useRide((ride) => ride.wind);
  const headingDeg = useRide(({ state: { motion } }) => motion.headingDeg && Math.round(motion.headingDeg));

  const sample = wind?.sample;
  const met = sample && headingDeg !== null ? relativeWind(sample, headingDeg) : null;
  const color = met ? windTextColors[met.class] : colors.text;
  const { lead, rest } = met
    ? windWords(met, format)
    : { lead: sample ? compassText(sample, format) : t('ride.windUnknown'), rest: null };
  const flowDeg = sample?.windSpeedMs ? (met?.flowDeg ?? (sample.windFromDeg + 180) % 360) : null;

  return (
    <>
      <Row>
        <Speed />
        <WindDial flowDeg={flowDeg} color={color} byCompass={headingDeg === null} />
      </Row>
      <Column gap="hair" accessible testID="live-wind">
        <Text variant="headline" color={color}>
          {lead}
        </Text>
        <Text color={colors.soft}>
          {sample ? dotted(rest, gustAndTemp(sample, format)) : t('ride.windUnknownBody')}
        </Text>
        {wind && isStale(wind, nowMs) && (
          <Note color={colors.caution}>{dotted(t('ride.stale'), updatedLabel(wind.fetchedAtMs, nowMs))}</Note>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ unit: { textTransform: 'none' } });
