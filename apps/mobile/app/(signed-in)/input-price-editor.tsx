export { InputPriceEditorScreen as default } from '@/features/input-prices/input-price-editor-screen';
