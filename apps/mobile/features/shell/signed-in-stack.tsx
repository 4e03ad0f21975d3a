import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { Platform } from 'react-native';
import { SheetOverlay } from '@/components/overlays/sheet-overlay';
import { goBack } from '@/components/page/go-back';
import { useAppTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';

// Android's formSheet ignores usePreventRemove, so a swipe or a backdrop tap would discard typed text unasked.
const USES_FORM_SHEET = Platform.OS === 'ios';

// From iOS 26 a swipe anywhere on a page goes back, which competes with dragging a slider.
const PAGE_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

const isSheetRoute = (route: { name: string }) => route.name.startsWith('(sheets)/');

/** Presents the routes of the (sheets) group as bottom sheets, and all others as pages. */
export function SignedInStack() {
  const { colors } = useAppTheme();
  const sheetOptions: NativeStackNavigationOptions = USES_FORM_SHEET
    ? {
        presentation: 'formSheet',
        sheetAllowedDetents: 'fitToContents',
        sheetCornerRadius: radius.sheet,
        sheetGrabberVisible: true,
        contentStyle: { backgroundColor: colors.surface },
      }
    : { presentation: 'transparentModal', animation: 'fade' };
  return (
    <Stack
      screenOptions={({ route }) => ({ headerShown: false, ...(isSheetRoute(route) ? sheetOptions : PAGE_OPTIONS) })}
      screenLayout={({ route, children }) =>
        isSheetRoute(route) && !USES_FORM_SHEET ? <SheetOverlay onDismiss={goBack}>{children}</SheetOverlay> : children
      }
    />
  );
}
