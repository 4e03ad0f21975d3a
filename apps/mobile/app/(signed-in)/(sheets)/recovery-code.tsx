export { RecoveryCodeSheet as default } from '@/features/account/recovery-code-sheet';
