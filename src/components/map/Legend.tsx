import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space, windColors } from '@/constants/theme';
import { Row } from '../common/Layout';
import { Note } from '../common/Text';

const { strongTail, tail, cross, head, strongHead } = windColors;
const [LEFT, RIGHT] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
];

export function Legend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('common.map.legend')}>
      <Note>{t('common.map.tail')}</Note>
      <LinearGradient colors={[strongTail, tail, cross]} start={LEFT} end={RIGHT} style={styles.ramp} />
      <Note>{t('common.map.cross')}</Note>
      <LinearGradient colors={[cross, head, strongHead]} start={LEFT} end={RIGHT} style={styles.ramp} />
      <Note>{t('common.map.head')}</Note>
    </Row>
  );
}

const styles = StyleSheet.create({ ramp: { flex: 1, height: space.xs, borderRadius: radius.pill } });
