import { router, usePathname } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/notice';
import { useAppSelector } from '@/store/hooks';
import { selectIsSignInRequired } from '@/store/sync-selectors';
import { useAppTheme } from '@/theme/theme';

const SIGN_IN_AGAIN_PATH = '/sign-in-again';

/** Sits above the navigator while the session is expired, and leaves every screen usable. */
export function SignInBanner() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const pathname = usePathname();
  const isSignInRequired = useAppSelector(selectIsSignInRequired);
  if (!isSignInRequired || pathname === SIGN_IN_AGAIN_PATH) return null;

  // The negative margin overlaps the padding that each page reserves for the status bar.
  return (
    <View style={[styles.banner, { paddingTop: top, marginBottom: -top, backgroundColor: colors.warningContainer }]}>
      <Notice
        tone="warning"
        icon={LogIn}
        message={t('auth.signInAgain.banner')}
        onPress={() => router.navigate(SIGN_IN_AGAIN_PATH)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { zIndex: 1, paddingHorizontal: 6 },
});
