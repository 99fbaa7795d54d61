import { createEmitter } from '@/services/emitter';
import { createFakeBackend } from './createFakeBackend';
import { createFakeDevice } from './createFakeDevice';

function createRecordingVoiceChannel() {
  const emitters = {
    participants: createEmitter(),
    speaking: createEmitter(),
    status: createEmitter(),
  };
  let isJoined = false;
  let isMuted = true;
  return {
    join: jest.fn(async () => {
      isJoined = true;
      isMuted = true;
    }),
    leave: jest.fn(async () => {
      isJoined = false;
    }),
    setMuted: jest.fn((value) => (isMuted = value)),
    setSpeaker: jest.fn(),
    on: (eventName, listener) => emitters[eventName].subscribe(listener),
    emit: (eventName, value) => emitters[eventName].emit(value),
    isJoined: () => isJoined,
    isMicrophoneOpen: () => isJoined && !isMuted,
  };
}

function createFakePushGateway() {
  const received = createEmitter();
  const opened = createEmitter();
  return {
    register: jest.fn(async () => 'device-token'),
    unregister: jest.fn(),
    onReceive: received.subscribe,
    onOpen: opened.subscribe,
    receiveAlert: received.emit,
    openAlert: opened.emit,
  };
}

/** `device` configures the fake device; the other options seed the fake backend. */
export function createFakeServices({ device, ...backendOptions } = {}) {
  return {
    backend: createFakeBackend(backendOptions),
    device: createFakeDevice(device),
    voiceChannel: createRecordingVoiceChannel(),
    pushGateway: createFakePushGateway(),
  };
}
