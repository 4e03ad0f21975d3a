export { StartSeasonScreen as default } from '@/features/reuse/start-season/start-season-screen';
