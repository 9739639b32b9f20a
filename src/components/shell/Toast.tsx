import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, space } from '@/constants/theme';
import { hideToast, useOverlays } from '@/stores/overlays';
import type { Message } from '@/utils/failureText';
import { Notice } from '../common/Notice';
import { Tappable } from '../common/Tappable';

const SHOWN_MS = { done: 4000, failed: 9000 };

const spoken = ({ title, detail }: Message): string => [title, detail].join(' ');

/** At the top, where it covers neither the keyboard nor a screen's main button. A tap dismisses it. */
export function Toast(): ReactElement | null {
  const toast = useOverlays((overlays) => overlays.toast);
  const top = useSafeAreaInsets().top + space.xxl * 2;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(spoken(toast));
    const timer = setTimeout(hideToast, SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const isDone = toast.tone === 'done';
  return (
    <View style={[styles.place, { top }]}>
      <Tappable aria-label={spoken(toast)} onPress={hideToast} style={styles.lifted}>
        <Notice
          title={toast.title}
          detail={toast.detail}
          quiet={isDone}
          icon={isDone ? 'checkmark-circle-outline' : undefined}
        />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.lg, right: space.lg },
  lifted: { borderRadius: radius.lg, boxShadow: shadow },
});
