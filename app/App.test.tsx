import { render, screen } from '@testing-library/react-native';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { pressButton } from '@/test/fakes/interactions';
import { USER } from '@/test/fakes/models';
import { applyChange } from '@/test/fakes/renderApp';
import { App } from './App';

jest.useFakeTimers();

// The fake backend is passed as `firebase`.
jest.mock('@/services/firebase/createBackend', () => ({
  createBackend: (backend) => backend,
}));

test('a call stays on screen when Android remounts the root', async () => {
  const { backend, ...adapters } = createFakeServices();
  const root = <App dependencies={{ firebase: backend, ...adapters }} />;
  render(root);
  await applyChange(() =>
    adapters.device.openLink(`engawa://space/${USER.freeSpaceId}`),
  );
  await pressButton('Enter');

  screen.unmount();
  render(root);
  await applyChange();

  expect(screen.getByText(/^In call/)).toBeOnTheScreen();
});
