import { z } from 'zod';
import { idSchema } from '../common/value.schemas.js';

export const emailSchema = z.string().trim().toLowerCase().max(254, { abort: true }).check(z.email());
export const existingPasswordSchema = z.string().min(1).max(200);
export const newPasswordSchema = existingPasswordSchema.min(8);
const tokenSchema = z.string().min(1).max(200);

export const signUpRequestSchema = z
  .object({ email: emailSchema, password: newPasswordSchema })
  .meta({ id: 'SignUpRequest' });

export const loginRequestSchema = z
  .object({ email: emailSchema, password: existingPasswordSchema })
  .meta({ id: 'LoginRequest' });

export const sessionSchema = z
  .object({ userId: idSchema, accessToken: tokenSchema, refreshToken: tokenSchema })
  .meta({ id: 'Session' });

export const refreshRequestSchema = z.object({ refreshToken: tokenSchema }).meta({ id: 'RefreshRequest' });
export const refreshResponseSchema = z.object({ accessToken: tokenSchema }).meta({ id: 'RefreshResponse' });

export const authProviderSchema = z
  .object({ id: z.string(), name: z.string(), issuer: z.url(), clientId: z.string() })
  .meta({ id: 'AuthProvider' });

export const providerSignInRequestSchema = z
  .object({
    providerId: z.string().min(1).max(64),
    idToken: z.string().min(1).max(16_384),
    nonce: z
      .string()
      .min(16)
      .max(200)
      .describe('A random, single-use value. The authorization request carries its SHA-256 digest in lower-case hex.'),
  })
  .meta({ id: 'ProviderSignInRequest' });

export const recoverRequestSchema = z
  .object({
    email: emailSchema,
    recoveryCode: z.string().min(1).max(64).describe('Case, spaces and hyphens are ignored.'),
    newPassword: newPasswordSchema,
  })
  .meta({ id: 'RecoverRequest' });

export type Credentials = z.infer<typeof loginRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;
export type RefreshResponse = z.infer<typeof refreshResponseSchema>;
export type AuthProvider = z.infer<typeof authProviderSchema>;
export type ProviderSignInRequest = z.infer<typeof providerSignInRequestSchema>;
export type RecoverRequest = z.infer<typeof recoverRequestSchema>;
