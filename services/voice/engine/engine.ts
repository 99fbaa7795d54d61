import type { EngineCommand, EngineEvent } from '../engineProtocol';
import { startMeshCall, type MediaPlatform, type MeshCall } from './meshCall';

/** Emits `ready` and returns the command handler. It runs one call at a time. */
export function startEngine(
  platform: MediaPlatform,
  emitEvent: (event: EngineEvent) => void,
): (command: EngineCommand) => void {
  let call: MeshCall | null = null;

  function stopCall() {
    call?.stop();
    call = null;
  }

  emitEvent({ type: 'ready' });

  return (command) => {
    switch (command.type) {
      case 'start':
        stopCall();
        call = startMeshCall(platform, command, (event) =>
          emitEvent({ type: 'call-event', callId: command.callId, event }),
        );
        return;
      case 'stop':
        return stopCall();
      default:
        return call?.handleCommand(command);
    }
  };
}
