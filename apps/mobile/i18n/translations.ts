import type { en } from './en';

type WithStringValues<Tree> = { [Key in keyof Tree]: Tree[Key] extends string ? string : WithStringValues<Tree[Key]> };

/** The keys that every language must define. */
export type Translations = WithStringValues<typeof en>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
