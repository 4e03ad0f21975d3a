export { SignedInLayout as default } from '@/features/shell/signed-in-layout';

// Puts the tabs below a screen that a deep link opens.
export const unstable_settings = { anchor: '(tabs)' };
