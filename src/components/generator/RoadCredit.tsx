import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from '../common/Link';

/** Generated routes derive from OpenStreetMap, whose licence asks for this. */
export function RoadCredit(): ReactElement {
  const { t } = useTranslation();
  return <Link label={t('generator.credit')} url="https://www.openstreetmap.org/copyright" />;
}
