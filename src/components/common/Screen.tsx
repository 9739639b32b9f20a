import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** To the screen before, or to Routes when a link opened this one. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

/** A screen above the tabs, with a way back. */
export function Page({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.fill}>
      <Row gap="hair" style={styles.header}>
        <IconButton icon="chevron-back" label={t('common.back')} color={colors.text} onPress={goBack} />
        <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </View>
  );
}

export function usePull(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.action} />;
}

interface BodyProps {
  onRefresh?: () => Promise<unknown>;
  /** Stays in reach below what scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The scrolling part of a screen. */
export function Body({ onRefresh, footer, children }: BodyProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + space.md;
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={usePull(onRefresh)}
        contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {!!footer && <Column style={[styles.footer, { paddingBottom }]}>{footer}</Column>}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { flex: 1, marginRight: space.sm },
  header: { paddingHorizontal: space.xs, paddingTop: space.xs },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
