import type { ConfigContext } from 'expo/config';

/** Adds the API's address to app.json. A build without a valid HTTPS address fails here, not on a farmer's phone. */
export default function createAppConfig({ config }: Pick<ConfigContext, 'config'>): ConfigContext['config'] {
  const apiUrl = process.env.API_URL ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`API_URL must be the HTTPS address of the Siloplan API; received "${apiUrl}"`);
  }
  return { ...config, extra: { ...config.extra, apiBaseUrl: apiUrl.replace(/\/+$/, '') } };
}
