import type { Quote, SiloBasis } from './market.schemas.js';

export function getQuoteKey({ commodity, contractMonth }: Quote): string {
  return `${commodity} ${contractMonth}`;
}

export function getSiloBasisKey({ siloId, commodity, effectiveDate }: SiloBasis): string {
  return `${siloId} ${commodity} ${effectiveDate}`;
}
