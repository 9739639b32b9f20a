import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cleanName } from '@/lib/track/names';
import { MAX_NAME_LENGTH } from '@/lib/track/route';
import type { Dialog as Request } from '@/stores/overlays';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Field } from '../common/Field';
import { Notice } from '../common/Notice';

export function NameDialog({ prompt, answer }: Extract<Request, { kind: 'name' }>): ReactElement {
  const { t } = useTranslation();
  const { title, innerName, damaged, separable = 0 } = prompt;
  const [text, setText] = useState(prompt.name);
  const name = cleanName(text);
  const save = (separately: boolean): void => void (name && answer({ name, separately }));

  return (
    <Dialog title={title} onBack={() => answer(null)}>
      <Field
        testID="route-name-input"
        label={t('routes.name')}
        value={text}
        error={name ? null : t('routes.nameEmpty')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={() => save(false)}
      />
      {!!innerName && innerName !== name && (
        <Button
          label={t('importing.useInnerName', { name: innerName })}
          tone="quiet"
          scale="small"
          onPress={() => setText(innerName)}
        />
      )}
      {damaged && <Notice title={t('importing.damaged')} />}
      {separable > 0 && (
        <Notice title={t('importing.separate', { count: separable })}>
          <Button
            label={t('importing.saveSeparately', { count: separable })}
            disabled={!name}
            onPress={() => save(true)}
          />
        </Notice>
      )}
      <Button
        testID="route-name-save"
        label={t('common.save')}
        tone="primary"
        scale="large"
        disabled={!name}
        onPress={() => save(false)}
      />
      <Button label={t('common.cancel')} tone="quiet" onPress={() => answer(null)} />
    </Dialog>
  );
}
