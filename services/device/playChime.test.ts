import { createAudioPlayer } from 'expo-audio';
import { playChime } from './playChime';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

let player;

beforeEach(() => {
  jest.useFakeTimers();
  player = { addListener: jest.fn(), play: jest.fn(), release: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
});

function playWithStatus(status) {
  player.play.mockImplementation(() =>
    player.addListener.mock.lastCall[1](status),
  );
  return playChime('break');
}

test('keeps the audio session active for the call', async () => {
  await playWithStatus({ playing: true, error: null });
  expect(createAudioPlayer.mock.lastCall[1]).toEqual({
    keepAudioSessionActive: true,
  });
});

test('releases the player only after the chime has ended', async () => {
  await playWithStatus({ playing: true, error: null });
  jest.advanceTimersByTime(3000);
  expect(player.release).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('rejects on a playback error', async () => {
  await expect(
    playWithStatus({ playing: false, error: 'decoder' }),
  ).rejects.toThrow('decoder');
});

test('rejects and releases the player when playback never starts', async () => {
  const playback = playWithStatus({ playing: false, error: null });
  jest.runAllTimers();
  await expect(playback).rejects.toThrow('did not start');
  expect(player.release).toHaveBeenCalledTimes(1);
});
