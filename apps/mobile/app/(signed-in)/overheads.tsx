export { OverheadsScreen as default } from '@/features/overheads/overheads-screen';
