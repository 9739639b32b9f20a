import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Shell } from '@/components/shell/Shell';
import { colors } from '@/constants/theme';

export { Crashed as ErrorBoundary } from '@/components/shell/Shell';

/** A link straight to a route still has the tabs to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <Shell>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.ground } }} />
    </Shell>
  );
}
