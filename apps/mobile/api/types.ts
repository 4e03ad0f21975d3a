import type { components } from './generated/schema';
import type { Quote, Silo, SiloBasis } from './records';

type Schemas = components['schemas'];

export type Credentials = Schemas['LoginRequest'];
export type ProviderCredentials = Schemas['ProviderSignInRequest'];
export type RecoveryCredentials = Schemas['RecoverRequest'];
export type AuthProvider = Schemas['AuthProvider'];
export type SessionTokens = Schemas['Session'];
export type RefreshRequest = Schemas['RefreshRequest'];
export type RefreshResponse = Schemas['RefreshResponse'];

export type Account = Schemas['Account'];
export type ChangePasswordRequest = Schemas['ChangePasswordRequest'];
export type CreateRecoveryCodeRequest = Schemas['CreateRecoveryCodeRequest'];
export type RecoveryCodeResponse = Schemas['RecoveryCodeResponse'];

export type PushRequest = Schemas['PushRequest'];
export type PushResult = Schemas['PushResult'];
export type PushResponse = Schemas['PushResponse'];
export type PullResponse = Schemas['PullResponse'];

export type ErrorResponse = Schemas['ApiError'];
export type FieldError = Schemas['FieldError'];

export interface MarketItemByResource {
  quotes: Quote;
  silos: Silo;
  basis: SiloBasis;
}

export type MarketResource = keyof MarketItemByResource;

export interface MarketResponse<Resource extends MarketResource> {
  items: MarketItemByResource[Resource][];
  etag: string | null;
}
