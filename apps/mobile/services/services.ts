import { createContext, use, type ComponentType } from 'react';
import type { SessionDependencies } from '@/sync/session-manager';
import type { DatePickerProps } from './date-picker';
import type { Documents } from './documents';
import type { AuthorizeWithProvider } from './provider-authorization';

/** Everything that the app takes from its platform. An entry point hands it to `<App>`. */
export interface Services extends SessionDependencies {
  authorizeWithProvider: AuthorizeWithProvider;
  DatePicker: ComponentType<DatePickerProps>;
  documents: Documents;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
