import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { durationMs } from '@/theme/tokens';
import { Sheet, type SheetProps } from '../page/sheet';

// iOS presents a formSheet route above the root view, which would cover a plain Portal.
const WindowOverlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** A modal sheet that is not a route. It is open while mounted. */
export function BottomSheet(props: SheetProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Portal>
      <WindowOverlay>
        <Modal visible onDismiss={props.onClose} overlayAccessibilityLabel={t('common.dismiss')} style={styles.modal}>
          <KeyboardStickyView>
            <Animated.View entering={FadeInDown.duration(durationMs.transition)}>
              <Sheet {...props} />
            </Animated.View>
          </KeyboardStickyView>
        </Modal>
      </WindowOverlay>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginTop: 0, marginBottom: 0 },
});
