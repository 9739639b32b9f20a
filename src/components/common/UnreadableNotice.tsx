import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '@/constants/theme';
import { confirm } from '@/stores/overlays';
import type { Unreadable } from '@/stores/shelves';
import { Button } from './Button';
import { Notice } from './Notice';

/** A record that cannot be read. Only a damaged one can be removed: an update will open the other kind. */
export function UnreadableNotice({ why, onRemove }: { why: Unreadable['why']; onRemove: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const question = { title: t('common.unreadable.removeTitle'), body: t('common.unreadable.removeBody') };
  const remove = async (): Promise<unknown> => (await confirm(t('common.remove'), question)) && onRemove();
  return (
    <Notice title={t(`common.unreadable.${why}`)}>
      {why === 'damaged' && <Button label={t('common.remove')} tone="destructive" scale="small" onPress={remove} />}
    </Notice>
  );
}

/** One notice for each, to head a list. */
export function UnreadableNotices({
  records,
  onRemove,
}: {
  records: Unreadable[];
  onRemove: (id: string) => unknown;
}): ReactElement[] {
  return records.map(({ id, why }) => (
    <View key={id} style={{ marginBottom: space.md }}>
      <UnreadableNotice why={why} onRemove={() => onRemove(id)} />
    </View>
  ));
}
