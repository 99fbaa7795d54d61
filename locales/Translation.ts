type PluralKeyForOne<Key> = Key extends `${string}_one` ? Key : never;

/** The shape of `English` with any strings. Japanese has no `_one` plural form. */
export type Translation<English> = {
  [
    Key in keyof English as Key extends PluralKeyForOne<Key> ? never : Key
  ]: English[Key] extends string ? string : Translation<English[Key]>;
};
