import { Linking } from 'react-native';
import { createLinkEmitter } from './createLinkEmitter';

async function subscribeAfterLaunch(launchUrl) {
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  const emitter = createLinkEmitter();
  await Promise.resolve();
  const listener = jest.fn();
  emitter.subscribe(listener);
  await Promise.resolve();
  return listener;
}

test('delivers the launch URL to a late listener', async () => {
  const listener = await subscribeAfterLaunch('engawa://space/a');
  expect(listener.mock.calls).toEqual([['engawa://space/a']]);
});

test('delivers a URL opened while the app runs', async () => {
  const listener = await subscribeAfterLaunch(null);
  Linking.addEventListener.mock.lastCall[1]({ url: 'engawa://space/b' });
  expect(listener.mock.calls).toEqual([['engawa://space/b']]);
});
