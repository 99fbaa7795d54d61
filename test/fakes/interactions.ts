import { fireEvent, screen } from '@testing-library/react-native';
import { applyChange } from './renderApp';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function pressButton(name) {
  const button = getButton(name);
  return applyChange(() => fireEvent.press(button));
}

export function enterText(label, text) {
  const input = screen.getByLabelText(label);
  return applyChange(() => fireEvent.changeText(input, text));
}
