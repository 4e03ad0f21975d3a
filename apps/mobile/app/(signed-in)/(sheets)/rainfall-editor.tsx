export { RainfallEditorSheet as default } from '@/features/rainfall/rainfall-editor-sheet';
