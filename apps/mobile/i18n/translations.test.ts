import { af } from './af';
import { en } from './en';
import { createI18n } from './i18n';

interface TranslationTree {
  [key: string]: string | TranslationTree;
}

/** Returns one "key: placeholder, placeholder" line per string. */
function listSignatures(tree: TranslationTree, prefix = ''): string[] {
  return Object.entries(tree)
    .flatMap(([key, value]) => {
      if (typeof value !== 'string') return listSignatures(value, `${prefix}${key}.`);
      return `${prefix}${key}: ${[...new Set(value.match(/{{.+?}}/g))].sort().join(', ')}`;
    })
    .sort();
}

it('has the same keys and placeholders in both languages', () => {
  expect(listSignatures(af)).toEqual(listSignatures(en));
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  beforeAll(() => void Reflect.deleteProperty(Intl, 'PluralRules'));
  afterAll(() => void Object.assign(Intl, { PluralRules }));

  it.each([
    ['en', 0, 'Enter a whole number'],
    ['en', 1, 'Use at most 1 decimal'],
    ['en', 2, 'Use at most 2 decimals'],
    ['af', 1, 'Gebruik hoogstens 1 desimaal'],
    ['af', 2, 'Gebruik hoogstens 2 desimale'],
  ] as const)('selects the %s plural for count %d', (language, count, expected) => {
    expect(createI18n(language).t('validation.tooManyDecimals', { count })).toBe(expected);
  });
});
