export const validation = {
  required: 'Fill this in',
  choiceRequired: 'Choose one',
  checkFields: 'Check the marked values.',
  tooLong: 'Use at most {{maxLength}} characters',
  invalidNumber: 'Enter a number, such as 6.5',
  tooManyDecimals_zero: 'Enter a whole number',
  tooManyDecimals_one: 'Use at most {{count}} decimal',
  tooManyDecimals_other: 'Use at most {{count}} decimals',
  ambiguousNumber: 'Do you mean {{first}} or {{second}}?',
  range: 'Enter {{min}} to {{max}}',
  positiveRange: 'Enter more than 0, up to {{max}}',
} as const;
