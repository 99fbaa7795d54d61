import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { OptionMenu } from './OptionMenu';

const confirmation = { title: 'Block Mio?', confirmLabel: 'Yes, block' };

function renderMenu(optionProps) {
  const onSelect = jest.fn();
  const onClose = jest.fn();
  render(
    <OptionMenu
      isVisible
      title="Mio"
      cancelLabel="Cancel"
      options={[{ label: 'Block', onSelect, ...optionProps }]}
      onClose={onClose}
    />,
  );
  return { onSelect, onClose };
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('selecting an option closes the menu', () => {
  const { onClose } = renderMenu({});
  pressButton('Block');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('confirming selects the option once', () => {
  const { onSelect } = renderMenu({ confirmation });
  pressButton('Block');
  pressButton('Yes, block');
  expect(onSelect).toHaveBeenCalledTimes(1);
});

test('cancelling the confirmation selects nothing', () => {
  const { onSelect } = renderMenu({ confirmation });
  pressButton('Block');
  pressButton('Cancel');
  expect(onSelect).not.toHaveBeenCalled();
});

test('opening dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderMenu({});
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
