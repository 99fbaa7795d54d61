import { fireEvent, render, screen } from '@testing-library/react-native';
import { PillButton } from './PillButton';

test.each([
  ['enabled', {}, 1],
  ['pending', { isPending: true }, 0],
  ['disabled', { disabled: true }, 0],
])(
  'onPress is called only when enabled: %s',
  (_state, props, expectedCallCount) => {
    const onPress = jest.fn();
    render(<PillButton label="Save" onPress={onPress} {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);
