export const lightColors = {
  background: '#F6F7F1',
  surface: '#FFFFFF',
  surfaceVariant: '#EFF2EA',
  surfaceRaised: '#FFFFFF',
  onSurface: '#19251D',
  onSurfaceVariant: '#56625A',
  outline: '#7F8B82',
  outlineVariant: '#E0E5DB',
  primary: '#23693F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1F0E2',
  onPrimaryContainer: '#17502E',
  warningContainer: '#FBF0D7',
  onWarningContainer: '#744E00',
  error: '#B3321F',
  onError: '#FFFFFF',
  errorContainer: '#FCE6E1',
  onErrorContainer: '#962615',
  infoContainer: '#E4F0F9',
  onInfoContainer: '#1D557E',
  onGradient: '#FFFFFF',
  gradientTrack: 'rgba(255, 255, 255, 0.24)',
  gradientAccent: '#F0C65E',
  chartComparison: '#B4C3CF',
  backdrop: 'rgba(15, 21, 17, 0.45)',
  transparent: 'transparent',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0F1511',
  surface: '#19221C',
  surfaceVariant: '#232E27',
  surfaceRaised: '#38473D',
  onSurface: '#E9EFE8',
  onSurfaceVariant: '#A8B5AB',
  outline: '#75837A',
  outlineVariant: '#2D3931',
  primary: '#84D29D',
  onPrimary: '#08301A',
  primaryContainer: '#1C3B29',
  onPrimaryContainer: '#B5E8C4',
  warningContainer: '#3A2E11',
  onWarningContainer: '#F2D083',
  error: '#FF9F8E',
  onError: '#461E17',
  errorContainer: '#461E17',
  onErrorContainer: '#FFC0B4',
  infoContainer: '#17303F',
  onInfoContainer: '#A9D4F3',
  chartComparison: '#52616C',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const gradients = {
  profit: ['#153F28', '#2A7548'],
  loss: ['#5E1D13', '#9E3A27'],
  rainfall: ['#223E5C', '#3F6C97'],
} as const;

export const chartColors = {
  green: '#2F8452',
  amber: '#C98A14',
  blue: '#3E7FB5',
  rust: '#B9573E',
  violet: '#7C66B8',
  grey: '#6E7C73',
} as const;

/** Each tone is a container colour with the text colour that has 4.5:1 contrast on it. */
export const tones = {
  primary: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  info: { container: 'infoContainer', content: 'onInfoContainer' },
  warning: { container: 'warningContainer', content: 'onWarningContainer' },
  error: { container: 'errorContainer', content: 'onErrorContainer' },
  neutral: { container: 'surfaceVariant', content: 'onSurface' },
} as const satisfies Record<string, { container: ColorName; content: ColorName }>;

export type Tone = keyof typeof tones;
