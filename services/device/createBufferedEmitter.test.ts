import { createBufferedEmitter } from './createBufferedEmitter';

test('delivers a buffered value to the first listener only', async () => {
  const emitter = createBufferedEmitter();
  const firstListener = jest.fn();
  const laterListener = jest.fn();
  emitter.emit('launch');

  emitter.subscribe(firstListener);
  await Promise.resolve();
  emitter.subscribe(laterListener);
  await Promise.resolve();

  expect(firstListener.mock.calls).toEqual([['launch']]);
  expect(laterListener).not.toHaveBeenCalled();
});

test('keeps the value when a listener unsubscribes before delivery', async () => {
  const emitter = createBufferedEmitter();
  const listener = jest.fn();
  emitter.emit('launch');

  const unsubscribe = emitter.subscribe(jest.fn());
  unsubscribe();
  await Promise.resolve();
  emitter.subscribe(listener);
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([['launch']]);
});

test('buffers only the latest value', async () => {
  const emitter = createBufferedEmitter();
  const listener = jest.fn();
  emitter.emit('first');
  emitter.emit('second');

  emitter.subscribe(listener);
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([['second']]);
});
