import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { darkColors, lightColors, type Colors } from './colors';
import { darkCropTints, darkIllustrationColors, lightCropTints, lightIllustrationColors } from './subject-colors';
import { fontFamily } from './tokens';

const fonts = configureFonts({ config: { fontFamily: fontFamily.regular, fontWeight: 'normal', letterSpacing: 0 } });

/** Maps every Material colour role to a token, so that no default Paper colour can appear. */
function createPaperTheme(baseTheme: MD3Theme, colors: Colors) {
  const { surface } = colors;
  return {
    ...baseTheme,
    fonts,
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      tertiary: colors.onInfoContainer,
      onTertiary: colors.infoContainer,
      tertiaryContainer: colors.infoContainer,
      onTertiaryContainer: colors.onInfoContainer,
      inverseSurface: colors.onSurface,
      inverseOnSurface: surface,
      inversePrimary: colors.primaryContainer,
      surfaceDisabled: colors.outlineVariant,
      onSurfaceDisabled: colors.onSurfaceVariant,
      elevation: {
        level0: colors.transparent,
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        // Menus use this level, and a shadow does not show on a dark ground.
        level5: baseTheme.dark ? colors.surfaceVariant : surface,
      },
    },
  };
}

export const lightTheme = {
  ...createPaperTheme(MD3LightTheme, lightColors),
  cropTints: lightCropTints,
  illustrationColors: lightIllustrationColors,
};

export type AppTheme = typeof lightTheme;

export const darkTheme: AppTheme = {
  ...createPaperTheme(MD3DarkTheme, darkColors),
  cropTints: darkCropTints,
  illustrationColors: darkIllustrationColors,
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
