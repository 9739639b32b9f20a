import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '@/constants/theme';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Label } from '../common/Text';

const TABS = [
  { name: 'index', icon: 'map-outline' },
  { name: 'ride', icon: 'speedometer-outline' },
  { name: 'history', icon: 'time-outline' },
  { name: 'settings', icon: 'settings-outline' },
] as const;

/** Four labels have to share the narrowest phone, so they follow large text only so far. */
const MOST_TEXT_SCALE = 1.15;

export function TabBar({ current, onSelect }: { current: string; onSelect: (name: string) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({ name, icon }) => {
        const isCurrent = name === current;
        const color = isCurrent ? colors.action : colors.soft;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => onSelect(name)}
            style={[styles.tab, isCurrent && styles.current]}
          >
            <Icon name={icon} color={color} size={size.tabIcon} />
            <Label color={color} numberOfLines={1} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
              {t(`common.tabs.${name}`)}
            </Label>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.action },
});
