export { OverheadEditorSheet as default } from '@/features/overheads/overhead-editor-sheet';
