export { PlanEditorScreen as default } from '@/features/plans/editor/plan-editor-screen';
