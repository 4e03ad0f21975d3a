import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme/tokens';
import { usePagePadding, useRefreshControl, type RefreshHandler } from './page-content';
import { PageFooter } from './page-footer';

interface PageFormProps {
  footer: ReactNode;
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

/** Space below the focused input for its hint or error. */
const FIELD_MESSAGE_HEIGHT = 44;

/** Page content with inputs. It keeps the focused input and `footer` above the keyboard. */
export function PageForm({ footer, onRefresh, children }: PageFormProps) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottom + FIELD_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, usePagePadding()]}
        refreshControl={useRefreshControl(onRefresh)}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <PageFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</PageFooter>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
