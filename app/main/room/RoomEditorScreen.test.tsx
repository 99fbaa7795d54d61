import { fireEvent, screen } from '@testing-library/react-native';
import { AppError } from '@/domain/errors';
import { enterText, pressButton } from '@/test/fakes/interactions';
import {
  buildContact,
  buildOwnFreeSpace,
  buildSpace,
  USER,
} from '@/test/fakes/models';
import { applyChange, renderApp } from '@/test/fakes/renderApp';

jest.useFakeTimers();

const CONTACTS = [
  buildContact('Ren'),
  buildContact('Mio'),
  buildContact('Theo', 'incoming'),
];
const ROOM = buildSpace({ owner: USER, allowedUserIds: ['mio', 'ren'] });

async function renderNewRoom(contacts = CONTACTS) {
  const { backend } = await renderApp({ contacts });
  await pressButton('New Room');
  return backend;
}

async function renderExistingRoom(options) {
  const spaces = [buildOwnFreeSpace(), ROOM];
  const { backend } = await renderApp({
    contacts: CONTACTS,
    spaces,
    ...options,
  });
  await pressButton(/Manga club/);
  await pressButton('Edit');
  return backend;
}

function toggleFriend(name) {
  const checkbox = screen.getByRole('checkbox', { name });
  return applyChange(() => fireEvent.press(checkbox));
}

const queryHomeHeading = () => screen.queryByRole('heading', { name: 'Home' });

test('only accepted friends are offered, in name order', async () => {
  await renderNewRoom();

  const [first, second, ...others] = screen.getAllByRole('checkbox');

  expect(first).toHaveTextContent(/Mio/);
  expect(second).toHaveTextContent(/Ren/);
  expect(others).toEqual([]);
});

test('Save includes a selected friend whom the search hides', async () => {
  const { handlers } = await renderNewRoom();
  await enterText('Name', 'Night owls');
  await toggleFriend('Mio');
  await enterText('Search friends', 'ｒｅ');

  await pressButton('Save');

  expect(handlers.saveRoom).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Night owls', allowedUserIds: ['mio'] }),
  );
});

test('a retried creation repeats its requestId', async () => {
  const { handlers } = await renderNewRoom();
  handlers.saveRoom.mockRejectedValueOnce(new AppError({ reason: 'network' }));
  await enterText('Name', 'Night owls');

  await pressButton('Save');
  await pressButton('Save');

  const [[first], [second]] = handlers.saveRoom.mock.calls;
  expect(first.requestId).toEqual(expect.any(String));
  expect(second.requestId).toBe(first.requestId);
});

test('a name of 31 characters is refused', async () => {
  await renderNewRoom();
  await enterText('Name', 'あ'.repeat(31));

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/30 characters or fewer/);
});

test('without friends, the editor explains that they can be added later', async () => {
  await renderNewRoom([]);

  expect(screen.getByText('No friends yet')).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await renderNewRoom();

  await enterText('Search friends', 'Zed');

  expect(screen.getByText('No matching friends')).toBeOnTheScreen();
});

test('Cancel does not ask when every change was undone', async () => {
  await renderNewRoom();
  await toggleFriend('Mio');
  await toggleFriend('Mio');

  await pressButton('Cancel');

  expect(queryHomeHeading()).toBeOnTheScreen();
});

test('Keep editing retains the changes', async () => {
  await renderNewRoom();
  await toggleFriend('Mio');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByRole('checkbox', { name: 'Mio' })).toBeChecked();
});

test('saving an existing Room returns to Home', async () => {
  await renderExistingRoom();
  await toggleFriend('Ren');

  await pressButton('Save');

  expect(queryHomeHeading()).toBeOnTheScreen();
});

test('a friend who is removed meanwhile leaves the selection', async () => {
  const { feeds, handlers } = await renderExistingRoom();
  await applyChange(() => feeds.contacts.push([buildContact('Ren')]));

  await pressButton('Save');

  expect(handlers.saveRoom).toHaveBeenCalledWith({
    spaceId: ROOM.spaceId,
    name: ROOM.name,
    allowedUserIds: ['ren'],
  });
});

test('saving before the friends load keeps the access list', async () => {
  const { handlers } = await renderExistingRoom({ contacts: undefined });

  await pressButton('Save');

  expect(handlers.saveRoom).toHaveBeenCalledWith(
    expect.objectContaining({ allowedUserIds: ['mio', 'ren'] }),
  );
});

test('Delete Room deletes nothing before the confirmation', async () => {
  const { handlers } = await renderExistingRoom();

  await pressButton('Delete Room');

  expect(screen.getByText('Delete “Manga club”?')).toBeOnTheScreen();
  expect(handlers.deleteRoom).not.toHaveBeenCalled();
});

test('a confirmed deletion returns to Home despite unsaved changes', async () => {
  const { handlers } = await renderExistingRoom();
  await toggleFriend('Ren');

  await pressButton('Delete Room');
  await pressButton('Delete');

  expect(handlers.deleteRoom).toHaveBeenCalledWith({ spaceId: ROOM.spaceId });
  expect(queryHomeHeading()).toBeOnTheScreen();
});
