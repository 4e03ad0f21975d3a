export { CopyBudgetScreen as default } from '@/features/reuse/copy-budget/copy-budget-screen';
