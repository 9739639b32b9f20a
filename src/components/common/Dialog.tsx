import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { Card } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  body?: string;
  onBack: () => void;
  children: ReactNode;
}

/** Drawn in the app's own tree: iOS cannot present a native modal, a picker or a share sheet while another closes. */
export function Dialog({ title, body, onBack, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  useBackButton(onBack);
  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onBack} style={styles.scrim}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.centre,
          { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg },
        ]}
      >
        <Card style={styles.card}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {!!body && <Text color={colors.soft}>{body}</Text>}
          {children}
        </Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', paddingHorizontal: space.lg },
  card: { width: '100%', maxWidth: size.dialog, padding: space.lg },
});
