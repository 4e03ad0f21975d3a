export { PocketPriceScreen as default } from '@/features/market/pocket-price-screen';
