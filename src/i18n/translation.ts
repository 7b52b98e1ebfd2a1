type TranslatedValue<Value> = Value extends string
  ? string
  : Value extends readonly string[]
    ? string[]
    : KoreanTranslation<Value>;

/** The keys of the English strings `Source`, without the `_one` forms, which Korean does not have. */
export type KoreanTranslation<Source> = {
  [Key in keyof Source as Key extends `${string}_one` ? never : Key]: TranslatedValue<Source[Key]>;
};
