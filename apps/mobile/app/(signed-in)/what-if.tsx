export { WhatIfScreen as default } from '@/features/what-if/what-if-screen';
