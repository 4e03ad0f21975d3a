export { FarmDetailScreen as default } from '@/features/farms/farm-detail-screen';
