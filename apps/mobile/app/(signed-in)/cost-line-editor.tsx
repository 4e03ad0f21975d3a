export { CostLineEditorScreen as default } from '@/features/budget/cost-line-editor-screen';
