import './preview.css';
import type { Services } from '@/services/services';
import { BrowserDatePicker } from './date-picker';
import { browserDocuments } from './documents';
import { browserTokenStorage } from './token-storage';

/** Replacements for the services that a browser lacks. */
export const browserStandIns: Partial<Services> = {
  tokenStorage: browserTokenStorage,
  DatePicker: BrowserDatePicker,
  documents: browserDocuments,
};
