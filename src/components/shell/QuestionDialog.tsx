import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '@/stores/overlays';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Field } from '../common/Field';

export function QuestionDialog({
  question,
  answer,
}: {
  question: Question;
  answer: (value: string | null) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { title, body, choices, typed } = question;
  const [text, setText] = useState('');
  const isLocked = !!typed && text.trim().toUpperCase() !== typed.word;
  return (
    <Dialog title={title} body={body} onBack={() => answer(null)}>
      {typed && <Field label={typed.label} value={text} onChangeText={setText} autoCapitalize="characters" autoFocus />}
      {choices.map(({ value, label, tone }) => (
        <Button key={value} label={label} tone={tone} scale="large" disabled={isLocked} onPress={() => answer(value)} />
      ))}
      <Button label={t('common.cancel')} tone="quiet" onPress={() => answer(null)} />
    </Dialog>
  );
}
