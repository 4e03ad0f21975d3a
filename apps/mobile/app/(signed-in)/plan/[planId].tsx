export { PlanDetailScreen as default } from '@/features/plans/plan-detail-screen';
