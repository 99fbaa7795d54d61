export const PROJECT_ID = 'demo-engawa';
export const LOOPBACK_HOST = '127.0.0.1';

/** The emulators accept any API key. */
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-key' };

export const DEFAULT_PORTS = {
  /** Metro, or the static export that replaces it in tests. */
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  control: 4100,
  hub: 4400,
  logging: 4500,
  firestoreWebsocket: 9150,
  inspector: 9229,
  eventarc: 9299,
  tasks: 9499,
};
export type Ports = typeof DEFAULT_PORTS;

const MAX_PORT_OFFSET = 50_000;

/** Reads the environment variable `PORT_OFFSET`, which defaults to 0. */
export function getPortOffset(): number {
  const text = process.env.PORT_OFFSET ?? '0';
  const offset = Number(text);
  if (!Number.isInteger(offset) || offset < 0 || offset > MAX_PORT_OFFSET) {
    throw new Error(
      `PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}; received "${text}".`,
    );
  }
  return offset;
}

/** Returns every port of a stack: its default plus `offset`. */
export function getPorts(offset = getPortOffset()): Ports {
  const entries = Object.entries(DEFAULT_PORTS);
  return Object.fromEntries(
    entries.map(([name, port]) => [name, port + offset]),
  ) as Ports;
}
