import { formatLink, parseLink } from './links';

test.each([
  { kind: 'space', spaceId: 'Ab-12' },
  { kind: 'friend', friendCode: 'K7QM4XRD' },
])('a formatted $kind link parses to the same value', (link) => {
  expect(parseLink(formatLink(link))).toEqual(link);
});

test('case, a trailing slash and a query do not change a friend link', () => {
  expect(parseLink('Engawa://Friend/k7qm-4xrd/?from=mail')).toEqual({
    kind: 'friend',
    friendCode: 'K7QM4XRD',
  });
});

test.each([
  'https://example.com/space/abc',
  'engawa://space/',
  'engawa://space/..',
  'engawa://friend/short',
])('%s is not a link', (url) => expect(parseLink(url)).toBeNull());
