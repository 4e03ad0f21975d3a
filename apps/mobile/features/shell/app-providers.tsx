import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { ConfirmationProvider } from '@/components/overlays/confirmation';
import { ToastHost } from '@/components/overlays/toast';
import { LanguageProvider } from '@/features/language/language-provider';
import { darkTheme, lightTheme } from '@/theme/theme';

const navigationThemes = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: lightTheme.colors.background } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkTheme.colors.background } },
};

// Icons come from Lucide. Paper's default provider needs an icon font, and draws a missing glyph without one.
const paperSettings = { icon: () => null };

/** Fonts, language, theme and overlays: what any screen needs, signed in or not. */
export function AppProviders({ children }: { children: ReactNode }) {
  const isDark = useColorScheme() === 'dark';
  const [areFontsLoaded, fontError] = useFonts({ NotoSans_400Regular, NotoSans_600SemiBold, NotoSans_700Bold });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <LanguageProvider>
          <PaperProvider theme={isDark ? darkTheme : lightTheme} settings={paperSettings}>
            <ThemeProvider value={isDark ? navigationThemes.dark : navigationThemes.light}>
              <StatusBar style="auto" />
              <ConfirmationProvider>{children}</ConfirmationProvider>
              <ToastHost />
            </ThemeProvider>
          </PaperProvider>
        </LanguageProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
