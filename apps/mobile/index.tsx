import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createNativeServices } from '@/services/native-services';
import { App } from './app-root';

// app.config.ts validates the address when the app is built.
const services = createNativeServices(Constants.expoConfig?.extra?.apiBaseUrl);

registerRootComponent(() => <App services={services} />);
