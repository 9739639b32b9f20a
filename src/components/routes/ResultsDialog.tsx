import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/constants/theme';
import type { Dialog as Request } from '@/stores/overlays';
import { describeFailure } from '@/utils/failureText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Note, Text } from '../common/Text';

/** What became of each of several files. */
export function ResultsDialog({ results, answer }: Extract<Request, { kind: 'results' }>): ReactElement {
  const { t } = useTranslation();
  const saved = results.filter((result) => 'route' in result).length;
  return (
    <Dialog title={t('importing.results', { saved, total: results.length })} onBack={() => answer(null)}>
      {results.map((result, i) => {
        const isKept = 'route' in result;
        const failure = result.outcome === 'failed' ? describeFailure(result.error) : null;
        return (
          <Row key={i} gap="md" accessible>
            <Icon
              name={isKept ? 'checkmark-circle-outline' : 'close-circle-outline'}
              color={failure ? colors.caution : colors.soft}
            />
            <Column grow gap="hair">
              <Text variant="strong">{isKept ? result.route.name : result.fileName}</Text>
              <Note>{failure?.title ?? t(`importing.outcome.${result.outcome}`)}</Note>
              {failure && <Note>{failure.detail}</Note>}
              {isKept && result.damaged && <Note>{t('importing.damaged')}</Note>}
            </Column>
          </Row>
        );
      })}
      <Button label={t('common.done')} tone="primary" scale="large" onPress={() => answer(null)} />
    </Dialog>
  );
}
