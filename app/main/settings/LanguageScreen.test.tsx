import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '@/test/fakes/interactions';
import { renderApp } from '@/test/fakes/renderApp';

jest.useFakeTimers();

beforeEach(async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton(/Language/);
});

test('the device language is the default', () => {
  expect(screen.getByRole('radio', { name: /Device default/ })).toBeChecked();
});

test('a choice applies at once', async () => {
  await pressControl('radio', '日本語');

  expect(screen.getByRole('heading', { name: '言語' })).toBeOnTheScreen();
});

test('Device default returns to the device language', async () => {
  await pressControl('radio', '日本語');

  await pressControl('radio', /端末の設定/);

  expect(screen.getByRole('heading', { name: 'Language' })).toBeOnTheScreen();
});
