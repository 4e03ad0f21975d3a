import type { ExpoConfig } from 'expo/config';
import appJson from '../app.json';

// Paths in app.json are relative to the parent directory.
const appConfig: ExpoConfig = JSON.parse(JSON.stringify(appJson.expo).replaceAll('"./', '"../'));

export default { ...appConfig, platforms: ['ios', 'android', 'web'] } satisfies ExpoConfig;
