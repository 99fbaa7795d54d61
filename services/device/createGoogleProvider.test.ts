import { createGoogleProvider } from './createGoogleProvider';

const SUCCESS_RESPONSE = {
  type: 'success',
  data: { idToken: 'google-id-token' },
};

function createFixture(response) {
  const client = {
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: async () => response,
    signInSilently: async () => response,
    revokeAccess: jest.fn(),
  };
  return { client, provider: createGoogleProvider(async () => client) };
}

test('getCredential wraps the ID token', async () => {
  const { provider } = createFixture(SUCCESS_RESPONSE);
  expect(await provider.getCredential()).toMatchObject({
    providerId: 'google.com',
    idToken: 'google-id-token',
  });
});

test('getCredential resolves to null when the user cancels', async () => {
  const { provider } = createFixture({ type: 'cancelled', data: null });
  expect(await provider.getCredential()).toBeNull();
});

test('getCredential names webClientId when there is no ID token', async () => {
  const { provider } = createFixture({
    type: 'success',
    data: { idToken: null },
  });
  await expect(provider.getCredential()).rejects.toThrow('webClientId');
});

test('revokeAccess revokes the grant on this phone', async () => {
  const { client, provider } = createFixture(SUCCESS_RESPONSE);
  expect(await provider.revokeAccess()).toBe(true);
  expect(client.revokeAccess).toHaveBeenCalledTimes(1);
});

test('revokeAccess succeeds when this phone holds no grant', async () => {
  const { client, provider } = createFixture({
    type: 'noSavedCredentialFound',
    data: null,
  });
  expect(await provider.revokeAccess()).toBe(true);
  expect(client.revokeAccess).not.toHaveBeenCalled();
});
