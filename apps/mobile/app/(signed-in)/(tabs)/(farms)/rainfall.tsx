export { RainfallScreen as default } from '@/features/rainfall/rainfall-screen';
