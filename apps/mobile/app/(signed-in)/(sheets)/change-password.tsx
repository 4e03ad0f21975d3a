export { ChangePasswordSheet as default } from '@/features/account/change-password-sheet';
