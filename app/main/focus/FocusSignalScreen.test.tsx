import { screen } from '@testing-library/react-native';
import {
  getButton,
  openTab,
  pressButton,
  pressControl,
} from '@/test/fakes/interactions';
import { renderApp } from '@/test/fakes/renderApp';
import { installFakeTimers, silenceWarnings } from '@/test/setup/fakeTimers';

installFakeTimers();
silenceWarnings();

async function renderWithOption(name) {
  const app = await renderApp();
  await openTab('Settings');
  await pressButton(/Focus sounds/);
  await pressControl('radio', name);
  return app;
}

test('a preview plays its chime', async () => {
  const { device } = await renderWithOption('Sound and vibration');

  await pressButton('Break starts');

  expect(device.playChime).toHaveBeenCalledWith('break');
});

test('with vibration only, a preview vibrates without sound', async () => {
  const { device } = await renderWithOption('Vibration only');

  await pressButton('All done');

  expect(device.playHaptic).toHaveBeenCalledWith('finish');
  expect(device.playChime).not.toHaveBeenCalled();
});

test('without sound, the note says that the microphone stays muted', async () => {
  await renderWithOption('Vibration only');

  expect(screen.getByText(/stays muted until you tap/)).toBeOnTheScreen();
});

test('Off disables the previews', async () => {
  await renderWithOption('Off');

  expect(getButton('Focus starts')).toBeDisabled();
});

test('a chime that cannot be played is reported', async () => {
  const { device } = await renderWithOption('Sound and vibration');
  device.playChime.mockRejectedValue(new Error('No audio output'));

  await pressButton('Focus starts');

  expect(screen.getByText('The chime couldn’t be played.')).toBeOnTheScreen();
});
