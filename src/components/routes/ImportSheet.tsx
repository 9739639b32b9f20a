import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '@/constants/theme';
import { importChosenFiles } from '@/hooks/importActions';
import { useBackButton } from '@/hooks/useBackButton';
import { openStrava } from '@/hooks/useStrava';
import { IconButton } from '../common/Button';
import { Row } from '../common/Layout';
import { LinkCard } from '../common/LinkCard';
import { Text } from '../common/Text';

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel={t('common.close')} />
  );
}

/** Mounted only while it is open. */
export function ImportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  useBackButton(onClose);

  const closingFirst = (next: () => unknown) => (): unknown => (onClose(), next());
  // A file is judged by its content, so both rows open the same chooser.
  const chooseFiles = closingFirst(importChosenFiles);

  return (
    <BottomSheet
      enablePanDownToClose
      onClose={onClose}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      style={styles.sheet}
    >
      <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Row spread>
          <Text role="heading" variant="title">
            {t('importing.title')}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <LinkCard icon="document-outline" title={t('importing.gpx')} onPress={chooseFiles} />
        <LinkCard icon="watch-outline" title={t('importing.fit')} onPress={chooseFiles} />
        <LinkCard icon="cloud-download-outline" title={t('importing.strava')} onPress={openStrava} />
        <LinkCard
          icon="sync-outline"
          title={t('importing.generate')}
          onPress={closingFirst(() => router.navigate('/generate'))}
        />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: colors.raised, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  content: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
