import { fireEvent, render, screen } from '@testing-library/react-native';
import { SwitchRow } from './SwitchRow';

test.each([true, false])('pressing the row inverts isOn=%s', (isOn) => {
  const onChange = jest.fn();
  render(<SwitchRow title="Quiet hours" isOn={isOn} onChange={onChange} />);

  fireEvent.press(
    screen.getByRole('switch', { name: 'Quiet hours', checked: isOn }),
  );

  expect(onChange).toHaveBeenCalledWith(!isOn);
});
