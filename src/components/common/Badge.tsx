import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Text } from './Text';

export function Badge({ label, bright, testID }: { label: string; bright?: boolean; testID?: string }): ReactElement {
  return (
    <View testID={testID} style={[styles.badge, bright && styles.bright]}>
      <Text variant="tinyStrong" color={bright ? colors.onAction : colors.text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  bright: { backgroundColor: colors.action },
});
