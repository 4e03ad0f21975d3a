export { FieldEditorSheet as default } from '@/features/farms/field-editor-sheet';
