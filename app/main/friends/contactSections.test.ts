import { buildContact, buildOccupant, buildSpace } from '@/test/fakes/models';
import { groupContacts, indexSpacesByOccupant } from './contactSections';

function listSections(contacts, occupantNames = []) {
  const space = buildSpace({ occupants: occupantNames.map(buildOccupant) });
  return groupContacts(contacts, indexSpacesByOccupant([space])).map(
    ({ key, data }) => [key, ...data.map(({ displayName }) => displayName)],
  );
}

test('requests come before friends', () => {
  const contacts = [
    buildContact('Aki'),
    buildContact('Bea', 'outgoing'),
    buildContact('Dai', 'incoming'),
  ];

  expect(listSections(contacts)).toEqual([
    ['incoming', 'Dai'],
    ['outgoing', 'Bea'],
    ['friend', 'Aki'],
  ]);
});

test('friends in a space come first and otherwise keep their order', () => {
  const contacts = ['Aki', 'Bea', 'Dai', 'Emi'].map((name) =>
    buildContact(name),
  );

  expect(listSections(contacts, ['Emi', 'Bea'])).toEqual([
    ['friend', 'Bea', 'Emi', 'Aki', 'Dai'],
  ]);
});

test('a blocked user is in no section', () => {
  expect(listSections([buildContact('Aki', 'blocked')])).toEqual([]);
});
