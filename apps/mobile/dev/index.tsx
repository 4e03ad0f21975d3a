import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '@/app-root';
import { createNativeServices } from '@/services/native-services';
import { browserStandIns } from './browser/stand-ins';

const isBrowser = Platform.OS === 'web';

// The API runs on the same computer as Expo's dev server.
const apiHost = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const nativeServices = createNativeServices(`http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`);
const services = isBrowser ? { ...nativeServices, ...browserStandIns } : nativeServices;

registerRootComponent(() => <App services={services} />);
