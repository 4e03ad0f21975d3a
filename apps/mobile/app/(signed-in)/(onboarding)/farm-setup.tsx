export { FarmSetupScreen as default } from '@/features/farms/farm-setup-screen';
