import type { Translations } from '../translations';

export const validation: Translations['validation'] = {
  required: 'Vul dit in',
  choiceRequired: 'Kies een',
  checkFields: 'Gaan die gemerkte waardes na.',
  tooLong: 'Gebruik hoogstens {{maxLength}} karakters',
  invalidNumber: 'Tik ’n getal in, soos 6,5',
  tooManyDecimals_zero: 'Tik ’n heelgetal in',
  tooManyDecimals_one: 'Gebruik hoogstens {{count}} desimaal',
  tooManyDecimals_other: 'Gebruik hoogstens {{count}} desimale',
  ambiguousNumber: 'Bedoel jy {{first}} of {{second}}?',
  range: 'Tik {{min}} tot {{max}} in',
  positiveRange: 'Tik meer as 0 in, tot {{max}}',
};
