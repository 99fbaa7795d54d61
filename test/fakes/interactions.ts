import { fireEvent, screen } from '@testing-library/react-native';
import { applyChange } from './renderApp';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function enterText(label, text) {
  const input = screen.getByLabelText(label);
  return applyChange(() => fireEvent.changeText(input, text));
}

export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return applyChange(() => fireEvent.press(control));
}

/** A tab's role differs between iOS and Android, so it is found by its label. */
export function openTab(name) {
  const tab = screen.getByLabelText(new RegExp(`^${name}(,|$)`));
  return applyChange(() => fireEvent.press(tab));
}

/** Presses the button `name`, then the dialog's button of the same name. */
export async function pressAndConfirm(name) {
  await pressButton(name);
  const confirmButton = screen.getAllByRole('button', { name }).at(-1);
  await applyChange(() => fireEvent.press(confirmButton));
}
