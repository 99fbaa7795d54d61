import { emailSchema, friendCodeSchema, signInCodeSchema } from './codes';

test.each(['012345', '０１２\u3000３４５', ' 012-345\n'])(
  'the sign-in code %j is accepted as 012345',
  (input) => expect(signInCodeSchema.parse(input)).toBe('012345'),
);

test.each(['k7qm 4xrd', 'Ｋ７ＱＭー４ＸＲＤ', 'K7QM–4XRD\u200B'])(
  'the friend code %j is accepted as K7QM4XRD',
  (input) => expect(friendCodeSchema.parse(input)).toBe('K7QM4XRD'),
);

test.each([' Hana@Example.com ', 'ｈａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
  'the address %j is accepted as hana@example.com',
  (input) => expect(emailSchema.parse(input)).toBe('hana@example.com'),
);

test.each([
  ['12345', signInCodeSchema, 'sign-in-code-format'],
  ['K7QM/XRD', friendCodeSchema, 'friend-code-format'],
  ['hana@example', emailSchema, 'email-invalid'],
  ['a@example.com, b@example.com', emailSchema, 'email-invalid'],
])('%j is refused', (input, schema, expectedIssue) => {
  expect(schema.safeParse(input).error.issues[0].message).toBe(expectedIssue);
});
