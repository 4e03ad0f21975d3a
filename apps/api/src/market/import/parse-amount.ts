export const DECIMAL_SEPARATORS = ['point', 'comma'] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

const SIGN_AND_CURRENCY_PREFIX = /^(?:[-+] ?(?:R|ZAR)?|(?:R|ZAR) ?[-+]?) ?/i;

/** Each pattern captures the integer part, with optional digit groups, and the fraction. */
const patternBySeparator: Record<DecimalSeparator, RegExp> = {
  point: /^(\d+|[1-9]\d{0,2}(?:(?: \d{3})+|(?:,\d{3})+))(?:\.(\d+))?$/,
  comma: /^(\d+|[1-9]\d{0,2}(?:(?: \d{3})+|(?:\.\d{3})+))(?:,(\d+))?$/,
};

/** Parses a rand amount such as "4150.5", "R4 150,50", "-R25" or the accounting negatives "(25)" and "25-". */
export function parseAmount(text: string, separator: DecimalSeparator): number | undefined {
  const signedText = text.replace(/^\((.*)\)$|^(.*)-$/, '-$1$2').replace(/[\u2212\u2013]/, '-');
  const match = patternBySeparator[separator].exec(signedText.replace(SIGN_AND_CURRENCY_PREFIX, ''));
  if (!match) return undefined;

  const [, integerPart, fraction = '0'] = match;
  const magnitude = Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
  return signedText.includes('-') && magnitude !== 0 ? -magnitude : magnitude;
}
