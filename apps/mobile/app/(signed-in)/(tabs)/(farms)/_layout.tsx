export { FarmsLayout as default } from '@/features/farms/farms-layout';

export const unstable_settings = { anchor: 'farms' };
