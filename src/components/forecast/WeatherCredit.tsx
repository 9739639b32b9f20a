import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../common/Layout';
import { Link } from '../common/Link';
import { Note } from '../common/Text';

/** Open-Meteo's licence asks for this link wherever its data shows. */
export function WeatherCredit({ updated }: { updated?: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.row}>
      {!!updated && <Note>{updated}</Note>}
      <Link label={t('wind.attribution')} url="https://open-meteo.com/" />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 } });
