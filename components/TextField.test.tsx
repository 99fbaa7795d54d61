import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TextField } from './TextField';

test('the counter counts an emoji sequence as one character', () => {
  render(<TextField label="Name" value="花👨‍👩‍👧" characterLimit={20} />);

  expect(screen.getByText('2/20')).toBeOnTheScreen();
});

test('errorMessage is announced to screen readers', () => {
  render(<TextField label="Name" value="" errorMessage="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a name.',
  );
});
