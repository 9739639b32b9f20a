import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '@/constants/theme';
import { Text } from '../common/Text';

const SIZE = 104;

interface Props {
  /** Where the air goes, in degrees clockwise from the top. Null draws no arrow. */
  flowDeg: number | null;
  color: string;
  /** The top is north, not the way ahead. */
  byCompass: boolean;
}

export const WindDial = memo(function WindDial({ flowDeg, color, byCompass }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(byCompass ? 'ride.dialCompass' : 'ride.dial')}>
      <Svg width={SIZE} height={SIZE} viewBox="-52 -52 104 104">
        <Circle r={50} fill={colors.card} stroke={colors.border} strokeWidth={2} />
        {!byCompass && <Path d="M0 -51L6 -41H-6Z" fill={colors.text} />}
      </Svg>
      {flowDeg !== null && (
        <View testID="wind-arrow" style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${flowDeg}deg` }] }]}>
          <Svg width={SIZE} height={SIZE} viewBox="-52 -52 104 104">
            <Path
              d="M0 -35L21 6L5 1V33H-5V1L-21 6Z"
              fill={color}
              strokeLinejoin="round"
              stroke={color}
              strokeWidth={2}
            />
          </Svg>
        </View>
      )}
      {byCompass && (
        <Text variant="tinyStrong" centred allowFontScaling={false} style={styles.north}>
          {t('ride.north')}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ north: { position: 'absolute', top: 2, left: 0, right: 0 } });
