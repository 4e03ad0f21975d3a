export { RecoverAccountScreen as default } from '@/features/auth/recover-account-screen';
