import { once } from 'node:events';
import { createServer } from 'node:http';
import { FRIEND_CODE_ALPHABET } from '@/domain/codes';
import {
  auth,
  AVATAR_BASE_URL,
  expectRefusal,
  functions,
  listIds,
  readDocument,
} from './support/backend';
import { expectInvariants } from './support/expectInvariants';
import { createSegment, insertSegment, JPEG } from './support/jpeg';
import {
  createAccount,
  createGroup,
  createUser,
  readFriendship,
  readSpace,
  saveRoom,
} from './support/users';

const avatarBase64 = JPEG.toString('base64');
const PROFILE = { displayName: 'Aiko', language: 'ja', timeZone: 'Asia/Tokyo' };

async function readAvatarUrl(user) {
  return (await readDocument(`users/${user.id}`)).avatarUrl;
}

describe('createProfile', () => {
  test('creates a Free space with capacity 20', async () => {
    const aiko = await createUser('Aiko');
    expect(await readSpace(aiko.freeSpaceId)).toMatchObject({
      type: 'free',
      capacity: 20,
      ownerId: aiko.id,
      memberIds: [aiko.id],
      occupants: {},
    });
  });

  test('issues a friend code without look-alike characters', async () => {
    const { friendCode } = await createUser('Aiko');
    expect(friendCode).toMatch(new RegExp(`^[${FRIEND_CODE_ALPHABET}]{8}$`));
  });

  test('enables alerts without quiet hours', async () => {
    const { id } = await createUser('Aiko', PROFILE);
    expect(await readDocument(`notifyPrefs/${id}`)).toEqual({
      userId: id,
      enabled: true,
      mutedFriendIds: [],
      quietStart: null,
      quietEnd: null,
      timeZone: 'Asia/Tokyo',
      language: 'ja',
      lastNotifiedAt: {},
    });
  });

  test('creates nothing twice when repeated', async () => {
    const account = await createAccount();
    const response = await account.call('createProfile', PROFILE);
    expect(await account.call('createProfile', PROFILE)).toEqual(response);
    expect(await listIds('spaces')).toEqual([response.freeSpaceId]);
  });

  test('refuses the token of a deleted account', async () => {
    const account = await createAccount();
    await auth.deleteUser(account.id);
    await expectRefusal(
      account.call('createProfile', PROFILE),
      'unauthenticated',
    );
  });

  test('accepts a name of twenty emoji sequences', async () => {
    const displayName = '👩‍🎨'.repeat(20);
    const { id } = await createUser(` ${displayName}　`);
    expect(await readDocument(`users/${id}`)).toMatchObject({ displayName });
  });

  test.each([
    ['👩‍🎨'.repeat(21), { issue: 'text-too-long', maxLength: 20 }],
    ['　 ', { issue: 'text-empty' }],
    ['Ai\u202Eko', { issue: 'text-unsupported-character' }],
  ])('refuses the name %j', (displayName, details) =>
    expectRefusal(createUser(displayName), 'invalid-input', details),
  );

  test('stores nothing when the avatar is invalid', async () => {
    await expectRefusal(
      createUser('Aiko', { avatarBase64: btoa('<svg/>') }),
      'invalid-input',
      { issue: 'avatar-invalid' },
    );
    expect(await listIds('users')).toEqual([]);
  });
});

describe('updateProfile', () => {
  test('rewrites every live copy of the profile', async () => {
    const [aiko, ben, chie] = await createGroup('Aiko', 'Ben', 'Chie');
    await saveRoom(aiko, [ben]);
    await chie.block(aiko);
    await aiko.enter(ben.freeSpaceId);

    await aiko.call('updateProfile', { displayName: 'Ai', avatarBase64 });

    expect((await readFriendship(aiko, ben)).profiles[aiko.id]).toEqual({
      displayName: 'Ai',
      avatarUrl: expect.stringContaining(AVATAR_BASE_URL),
    });
    await expectInvariants();
  });

  test('keeps the avatar when only the name is sent', async () => {
    const aiko = await createUser('Aiko', { avatarBase64 });
    const avatarUrl = await readAvatarUrl(aiko);
    await aiko.call('updateProfile', { displayName: 'Ai' });
    expect(await readAvatarUrl(aiko)).toBe(avatarUrl);
  });

  test('replaces the avatar under a new URL and deletes the old one', async () => {
    const aiko = await createUser('Aiko', { avatarBase64 });
    const [oldAvatarId] = await listIds('avatars');
    await aiko.call('updateProfile', { avatarBase64 });

    const avatarIds = await listIds('avatars');
    expect(avatarIds).toEqual([expect.not.stringMatching(oldAvatarId)]);
    expect(await readAvatarUrl(aiko)).toBe(
      `${AVATAR_BASE_URL}/${avatarIds[0]}`,
    );
  });

  test('removes the avatar for null', async () => {
    const aiko = await createUser('Aiko', { avatarBase64 });
    await aiko.call('updateProfile', { avatarBase64: null });
    expect(await readAvatarUrl(aiko)).toBeNull();
    expect(await listIds('avatars')).toEqual([]);
  });

  test('keeps the old avatar when the new one is refused', async () => {
    const aiko = await createUser('Aiko', { avatarBase64 });
    await expectRefusal(
      aiko.call('updateProfile', { avatarBase64: '' }),
      'invalid-input',
    );
    expect(await listIds('avatars')).toHaveLength(1);
  });
});

describe('getAvatar', () => {
  const server = createServer(functions.getAvatar);
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(server.close(), 'close'));

  function fetchPath(path, options) {
    return fetch(`http://127.0.0.1:${server.address().port}${path}`, options);
  }

  test('serves the image without its metadata, as immutable', async () => {
    const photo = insertSegment(JPEG, createSegment(0xe1, 'Exif\0\0GPS'));
    const aiko = await createUser('Aiko', {
      avatarBase64: photo.toString('base64'),
    });
    const response = await fetchPath(
      new URL(await readAvatarUrl(aiko)).pathname,
    );

    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(JPEG);
  });

  test.each(['/', '/unknown', '/..%2Fusers%2Faiko'])(
    'answers 404 for %s',
    async (path) => expect((await fetchPath(path)).status).toBe(404),
  );

  test('answers 405 for POST', async () => {
    expect((await fetchPath('/id', { method: 'POST' })).status).toBe(405);
  });
});
