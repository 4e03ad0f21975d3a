export { redirectSystemPath } from '@/features/auth/native-intent';
