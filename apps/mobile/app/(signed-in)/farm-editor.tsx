export { FarmEditorScreen as default } from '@/features/farms/farm-editor-screen';
