import { z } from 'zod';
import { existingPasswordSchema, newPasswordSchema } from '../auth/auth.schemas.js';

export const accountSchema = z
  .object({
    email: z.string().nullable().describe('Null when the sign-in provider supplied none.'),
    hasPassword: z.boolean(),
    hasRecoveryCode: z.boolean(),
  })
  .meta({ id: 'Account' });

export const changePasswordRequestSchema = z
  .object({ currentPassword: existingPasswordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'ChangePasswordRequest' });

export const createRecoveryCodeRequestSchema = z
  .object({ currentPassword: existingPasswordSchema })
  .meta({ id: 'CreateRecoveryCodeRequest' });

export const recoveryCodeResponseSchema = z
  .object({ recoveryCode: z.string().describe('Single-use, returned only once, and replaces any earlier code.') })
  .meta({ id: 'RecoveryCodeResponse' });

export type Account = z.infer<typeof accountSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
export type CreateRecoveryCodeRequest = z.infer<typeof createRecoveryCodeRequestSchema>;
export type RecoveryCodeResponse = z.infer<typeof recoveryCodeResponseSchema>;
