export { SeasonEditorSheet as default } from '@/features/seasons/season-editor-sheet';
