import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { ErrorResponse } from '@/api/types';

export type Route =
  | `POST /auth/${'signup' | 'login' | 'provider' | 'recover' | 'refresh' | 'logout'}`
  | `POST /account/${'password' | 'recovery-code'}`
  | `${'GET' | 'DELETE'} /account`
  | 'POST /sync/push'
  | `GET /${'auth/providers' | 'sync/pull' | 'market/quotes' | 'silos' | 'silos/basis'}`;

export interface FakeReply {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

export type FakeRequest = InternalAxiosRequestConfig;
export type PublicRoutes = Partial<Record<Route, (request: FakeRequest) => FakeReply>>;
export type UserRoutes = Partial<Record<Route, (request: FakeRequest, userId: string) => FakeReply>>;

export function getRoute({ method, url }: FakeRequest): Route {
  return `${method?.toUpperCase()} ${url}` as Route;
}

export function parseBody<Body>(request: FakeRequest): Body {
  return JSON.parse(request.data) as Body;
}

export function buildErrorReply(status: number, code: ErrorResponse['code']): FakeReply {
  return { status, body: { code, message: code } };
}

export function createTimeoutError(request: FakeRequest): AxiosError {
  return new AxiosError(`timeout of ${request.timeout}ms exceeded`, AxiosError.ETIMEDOUT, request);
}

/** Returns or throws what a real axios adapter would for `reply`. */
export function settleRequest(request: FakeRequest, { status, body, headers = {} }: FakeReply): AxiosResponse {
  const data = body === undefined ? '' : JSON.stringify(body);
  const response = { status, statusText: '', data, headers, config: request };
  if (request.validateStatus?.(status)) return response;
  throw new AxiosError(`Request failed with status code ${status}`, undefined, request, undefined, response);
}
