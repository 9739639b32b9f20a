import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '@/constants/theme';
import { codeOf } from '@/lib/failure';
import type { Loadable } from '@/stores/shelves';
import { describeFailure } from '@/utils/failureText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Body } from './Screen';
import { Text } from './Text';

interface EmptyProps {
  icon: IconName;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: EmptyProps): ReactElement {
  return (
    <Column gap="md" style={styles.empty}>
      <Icon name={icon} size={size.largeIcon} color={colors.faint} />
      <Text role="heading" variant="title" centred>
        {title}
      </Text>
      {!!body && (
        <Text color={colors.soft} centred>
          {body}
        </Text>
      )}
      <Column style={styles.actions}>{children}</Column>
    </Column>
  );
}

export function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="trail-sign-outline" title={t('common.notFoundTitle')} body={t('common.notFoundBody')}>
      <Button label={t('common.toRoutes')} tone="primary" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

/** Blocks of the given heights, standing in for what is loading. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {heights.map((height, i) => (
        <View key={i} style={[styles.block, { height }]} />
      ))}
    </Column>
  );
}

interface LoadedProps<Value> {
  from: Loadable<Value>;
  skeleton: readonly number[];
  onRetry: () => unknown;
  /** Another way out of a failure. */
  otherwise?: ReactNode;
  children: (value: Value) => ReactNode;
}

/** Every read goes through here, so that a failed one never looks empty. */
export function Loaded<Value>({ from, skeleton, onRetry, otherwise, children }: LoadedProps<Value>): ReactNode {
  const { t } = useTranslation();
  if (from.status === 'done') return children(from.value);
  if (from.status === 'loading')
    return (
      <Body>
        <Skeleton heights={skeleton} />
      </Body>
    );
  if (codeOf(from.error) === 'missing') return <NotFound />;
  const { title, detail } = describeFailure(from.error);
  return (
    <EmptyState icon="alert-circle-outline" title={title} body={detail}>
      <Button label={t('common.retry')} tone="primary" onPress={onRetry} />
      {otherwise}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  actions: { width: '100%', maxWidth: size.dialog / 1.5, paddingTop: space.sm },
  block: { borderRadius: radius.lg, backgroundColor: colors.card },
});
