import { screen } from '@testing-library/react-native';
import { buildContact } from '@/test/fakes/models';
import { applyChange, renderApp } from '@/test/fakes/renderApp';

jest.useFakeTimers();

test('an entry alert appears as a toast', async () => {
  const { pushGateway } = await renderApp();

  await applyChange(() =>
    pushGateway.receiveAlert({ spaceId: 'room', body: "O'Neil entered R&D" }),
  );

  expect(screen.getByText("O'Neil entered R&D")).toBeOnTheScreen();
});

test('the Friends tab names the number of incoming requests', async () => {
  await renderApp({ contacts: [buildContact('Theo', 'incoming')] });

  expect(screen.getByLabelText('Friends, 1 request')).toBeOnTheScreen();
});
