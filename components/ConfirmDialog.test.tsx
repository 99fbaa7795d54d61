import { fireEvent, render, screen } from '@testing-library/react-native';
import { ConfirmDialog } from './ConfirmDialog';

test.each([
  [false, 1],
  [true, 0],
])(
  'Android back cancels unless pending: isPending=%s',
  (isPending, expectedCallCount) => {
    const onCancel = jest.fn();
    render(
      <ConfirmDialog
        isVisible
        isPending={isPending}
        title="Delete Room?"
        confirmLabel="Delete"
        cancelLabel="Cancel"
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />,
    );

    fireEvent(screen.getByText('Delete Room?'), 'requestClose');

    expect(onCancel).toHaveBeenCalledTimes(expectedCallCount);
  },
);
