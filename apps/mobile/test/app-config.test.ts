import { execSync } from 'node:child_process';
import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig } from 'expo/config-plugins';
import createAppConfig from '@/app.config';

describe('API_URL', () => {
  it.each(['', 'api.example.com', 'http://api.example.com'])('refuses "%s"', (apiUrl) => {
    process.env.API_URL = apiUrl;

    expect(() => createAppConfig({ config: {} })).toThrow('API_URL must be the HTTPS address of the Siloplan API');
  });

  it('is embedded without its trailing slash', () => {
    process.env.API_URL = 'https://api.example.com/';

    expect(createAppConfig({ config: {} }).extra).toEqual({ apiBaseUrl: 'https://api.example.com' });
  });
});

describe('generated native configuration', () => {
  let nativeConfig: {
    android: { manifest: AndroidConfig.Manifest.AndroidManifest; gradleProperties: object[] };
    ios: { infoPlist: object };
  };

  beforeAll(() => {
    const output = execSync('npx expo config --type introspect --json', {
      cwd: `${__dirname}/..`,
      encoding: 'utf8',
      env: { ...process.env, API_URL: 'https://api.example.com', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    nativeConfig = (JSON.parse(output) as ExpoConfig)._internal?.modResults;
  });

  it('requests only network access and vibration on Android', () => {
    const permissions = nativeConfig.android.manifest.manifest['uses-permission']
      ?.filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name']);

    expect(permissions).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
  });

  it('requests no permission on iOS', () => {
    expect(Object.keys(nativeConfig.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  it("raises Android's AsyncStorage limit to 256 MB", () => {
    expect(nativeConfig.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});
