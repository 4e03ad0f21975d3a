export { ChangeCropPlansScreen as default } from '@/features/reuse/change-crop-plans-screen';
