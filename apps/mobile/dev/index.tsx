import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { App } from '@/app-root';
import { createNativeServices } from '@/services/native-services';
import { browserStandIns } from './browser/stand-ins';

const isBrowser = Platform.OS === 'web';

// The API runs on the same computer as Expo's dev server.
const apiHost = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const nativeServices = createNativeServices(`http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`);
const services = isBrowser ? { ...nativeServices, ...browserStandIns } : nativeServices;

// In a browser the provider redirects a popup here. The popup passes the result to its opener and must not run the app.
const isProviderPopup = isBrowser && maybeCompleteAuthSession().type === 'success';

registerRootComponent(() => (isProviderPopup ? null : <App services={services} />));
