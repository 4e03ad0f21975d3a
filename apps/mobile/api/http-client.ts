import { create as createAxios, type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError, convertToApiError } from './api-error';

export interface HttpClientOptions {
  apiBaseUrl: string;
  /** Replaces axios's transport. */
  httpAdapter?: AxiosAdapter;
}

/** Rejects with an `ApiError`. */
export type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<AxiosResponse<Body>>;

export const DEFAULT_TIMEOUT_MS = 15_000;

/**
 * A captive portal or a carrier's out-of-data page answers 200 with HTML, which axios leaves as a string.
 * `responseType: 'json'` would hide it, because React Native's XMLHttpRequest then returns null.
 */
function requireJsonBody(response: AxiosResponse): AxiosResponse {
  if (typeof response.data === 'string' && response.data !== '') throw new ApiError('network_error');
  return response;
}

export function createHttpClient({ apiBaseUrl, httpAdapter }: HttpClientOptions): SendRequest {
  const client = createAxios({
    baseURL: apiBaseUrl,
    adapter: httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(requireJsonBody, (error: unknown) => Promise.reject(convertToApiError(error)));
  return (config) => client.request(config);
}

export async function fetchBody<Body>(sendRequest: SendRequest, config: AxiosRequestConfig): Promise<Body> {
  return (await sendRequest<Body>(config)).data;
}
