import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, size, space } from '@/constants/theme';
import { useArrivals, useBoot } from '@/hooks/useBoot';
import { useBuild } from '@/hooks/usePhone';
import { i18n } from '@/locales/i18n';
import { useIsCovered } from '@/stores/overlays';
import { Button } from '../common/Button';
import { EmptyState } from '../common/States';
import { Text } from '../common/Text';
import { FuelAlert } from '../ride/FuelAlert';
import { Overlays } from './Overlays';
import { Toast } from './Toast';

void preventAutoHideAsync();

function Frame({ children }: { children: ReactNode }): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView style={styles.ground}>
        <StatusBar style="light" />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.column}>{children}</View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </I18nextProvider>
  );
}

function Screens({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { isDemo } = useBuild();
  const isCovered = useIsCovered();
  useArrivals();
  useEffect(hideSplash, []);
  return (
    <>
      <SafeAreaView
        edges={['top', 'left', 'right']}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        {isDemo && (
          <Text variant="tinyStrong" color={colors.caution} centred style={styles.demo}>
            {t('common.demo')}
          </Text>
        )}
        <FuelAlert />
        {children}
      </SafeAreaView>
      <Overlays />
      <Toast />
    </>
  );
}

/** All that surrounds the screens. The splash stays until fonts and stores are ready. */
export function Shell({ children }: { children: ReactNode }): ReactElement {
  const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font });
  const isBooted = useBoot();
  return <Frame>{isBooted && (hasFonts || fontError) && <Screens>{children}</Screens>}</Frame>;
}

/** The error boundary's screen. A ride goes on recording behind it. */
export function Crashed({ retry }: { retry: () => unknown }): ReactElement {
  useEffect(hideSplash, []);
  return (
    <Frame>
      <EmptyState icon="alert-circle-outline" title={i18n.t('common.crashTitle')} body={i18n.t('common.crashBody')}>
        <Button label={i18n.t('common.retry')} tone="primary" onPress={retry} />
      </EmptyState>
    </Frame>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  demo: { paddingVertical: space.xs, backgroundColor: colors.card },
});
