export { InputPricesScreen as default } from '@/features/input-prices/input-prices-screen';
