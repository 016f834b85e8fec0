/** English needs these for 1st, 2nd and 3rd. German and Spanish have only the `other` ordinal. */
type EnglishOrdinalKey = `${string}_ordinal_${'one' | 'two' | 'few'}`;

type PluralKeys<Key, PluralForm extends string> = Key extends `${infer Stem}_one` ? `${Stem}_${PluralForm}` : Key;

/** The keys of `English`, with one key for each of a language's plural forms. */
type TranslatedTexts<English, PluralForm extends string> = English extends string
  ? string
  : {
      [Key in keyof English as PluralKeys<Exclude<Key, EnglishOrdinalKey>, PluralForm>]: TranslatedTexts<
        English[Key],
        PluralForm
      >;
    };

export type GermanTexts<English> = TranslatedTexts<English, 'one' | 'other'>;
export type SpanishTexts<English> = TranslatedTexts<English, 'one' | 'many' | 'other'>;
