import { DEFAULT_PORTS, getPortOffset, getPorts } from './ports';

afterEach(() => jest.restoreAllMocks());

test('getPorts adds the offset to every port', () => {
  expect(Object.values(getPorts(7))).toEqual(
    Object.values(DEFAULT_PORTS).map((port) => port + 7),
  );
});

test('getPortOffset defaults to 0', () => {
  jest.replaceProperty(process, 'env', {});

  expect(getPortOffset()).toBe(0);
});

test.each(['abc', '-1', '1.5', '60000'])(
  'getPortOffset rejects "%s"',
  (text) => {
    jest.replaceProperty(process, 'env', { PORT_OFFSET: text });

    expect(getPortOffset).toThrow(`received "${text}"`);
  },
);
