import type { AudioMode } from 'expo-audio';
import { decodeCallToken, type CallTokenClaims } from '@/domain/callToken';
import { MINUTE_MS } from '@/domain/time';
import type { Permission } from '@/services/device/Device';
import { getAudioMode } from './audioMode';
import type { CallCommand, CallEvent, EngineHost } from './engineProtocol';
import { createEngineSupervisor } from './engineSupervisor';
import { getParticipants, isNetworkLost } from './linkStates';
import type { OpenSignalling, Signalling } from './signalling';
import type { VoiceChannel } from './VoiceChannel';
import { createVoiceEventSource } from './voiceEvents';

/** An engine that dies again within this time is not restarted. */
export const MIN_RESTART_INTERVAL_MS = MINUTE_MS;

export interface WebRtcVoiceDependencies {
  engineHost: EngineHost;
  microphone: Pick<Permission, 'getStatus'>;
  openSignalling: OpenSignalling;
  setAudioMode(mode: Partial<AudioMode>): Promise<void>;
}

interface Call {
  claims: CallTokenClaims;
  isMuted: boolean;
  isMicrophonePermitted: boolean;
  hasCaptureFailed: boolean;
  isNetworkLost: boolean;
  lastRestartAtMs: number;
  /** Null until the engine runs this call. */
  signalling: Signalling | null;
}

/** A peer-to-peer audio mesh, run by the engine page in `engineHost`. */
export function createWebRtcVoiceChannel({
  engineHost,
  microphone,
  openSignalling,
  setAudioMode,
}: WebRtcVoiceDependencies): VoiceChannel {
  const events = createVoiceEventSource();
  const supervisor = createEngineSupervisor(engineHost, {
    onCallEvent: handleCallEvent,
    onTerminated: restartEngineCall,
  });
  let call: Call | null = null;
  /** Changes whenever the engine's call stops, which supersedes pending work. */
  let callId = 0;
  let isSpeakerOn = true;

  function sendCommand(command: CallCommand) {
    if (call?.signalling) engineHost.send(command);
  }

  function applyAudioRoute() {
    sendCommand({ type: 'set-speaker', isSpeakerOn });
    setAudioMode(getAudioMode({ isInCall: call !== null, isSpeakerOn })).catch(
      console.warn,
    );
  }

  function getMicrophoneSettings({ isMuted, isMicrophonePermitted }: Call) {
    return { isMuted, isPermitted: isMicrophonePermitted };
  }

  function sendMicrophoneSettings() {
    if (!call) return;
    const settings = getMicrophoneSettings(call);
    sendCommand({ type: 'set-microphone', microphone: settings });
  }

  function publishStatus(current: Call) {
    const networkStatus = current.isNetworkLost ? 'interrupted' : 'connected';
    events.publish(
      'status',
      current.hasCaptureFailed ? 'failed' : networkStatus,
    );
  }

  async function refreshPermission(current: Call) {
    const status = await microphone.getStatus();
    current.isMicrophonePermitted = status === 'granted';
  }

  async function startEngineCall(current: Call) {
    const startedCallId = callId;
    try {
      await Promise.all([
        supervisor.waitUntilReady(),
        refreshPermission(current),
      ]);
    } catch (error) {
      if (callId === startedCallId) throw error;
    }
    if (callId !== startedCallId) return;

    const { userId, iceServers } = current.claims;
    engineHost.send({
      type: 'start',
      callId,
      userId,
      iceServers,
      microphone: getMicrophoneSettings(current),
    });
    current.signalling = openSignalling(current.claims, {
      onPeers: (peers) => sendCommand({ type: 'set-peers', peers }),
      onSignal: (sender, signal) =>
        sendCommand({ type: 'signal', sender, signal }),
      onFailure(error) {
        if (callId === startedCallId) reportFailure(error);
      },
    });
    applyAudioRoute();
    publishStatus(current);
  }

  function stopEngineCall() {
    callId += 1;
    if (call?.signalling) {
      call.signalling.close();
      call.signalling = null;
      engineHost.send({ type: 'stop' });
    }
    events.reset();
  }

  function reportFailure(error: unknown) {
    console.warn('The voice engine failed:', error);
    stopEngineCall();
    events.publish('status', 'failed');
  }

  function restartEngineCall() {
    if (!call?.signalling) return;
    if (Date.now() - call.lastRestartAtMs < MIN_RESTART_INTERVAL_MS) {
      return reportFailure(
        `The page terminated twice within ${MIN_RESTART_INTERVAL_MS} ms`,
      );
    }
    call.lastRestartAtMs = Date.now();
    stopEngineCall();
    startEngineCall(call).catch(reportFailure);
  }

  function handleCallEvent(eventCallId: number, event: CallEvent) {
    if (!call || eventCallId !== callId) return;
    switch (event.type) {
      case 'signal':
        return call.signalling?.send(event.addressee, event.signal);
      case 'links':
        events.publish('participants', getParticipants(event.states));
        call.isNetworkLost = isNetworkLost(event.states);
        return publishStatus(call);
      case 'speaking':
        return events.publish('speaking', event.userIds);
      case 'capture-started':
        // Starting a capture selects the loudspeaker.
        if (!isSpeakerOn) applyAudioRoute();
        call.hasCaptureFailed = false;
        return publishStatus(call);
      case 'capture-failed':
        // The call continues, so that the user still hears the others.
        console.warn('The microphone did not open:', event.message);
        call.hasCaptureFailed = true;
        return publishStatus(call);
    }
  }

  // A chime can be previewed before the first call.
  applyAudioRoute();

  return {
    async join(callToken) {
      const claims = decodeCallToken(callToken);
      stopEngineCall();
      call = {
        claims,
        isMuted: true,
        isMicrophonePermitted: false,
        hasCaptureFailed: false,
        isNetworkLost: false,
        lastRestartAtMs: -Infinity,
        signalling: null,
      };
      await startEngineCall(call);
    },
    async leave() {
      if (!call) return;
      stopEngineCall();
      call = null;
      applyAudioRoute();
    },
    setMuted(isMuted) {
      if (!call) return;
      call.isMuted = isMuted;
      sendMicrophoneSettings();
      if (isMuted || call.isMicrophonePermitted) return;
      // The user may have granted the permission since `join`.
      refreshPermission(call).then(sendMicrophoneSettings, console.warn);
    },
    setSpeaker(nextIsSpeakerOn) {
      if (nextIsSpeakerOn === isSpeakerOn) return;
      isSpeakerOn = nextIsSpeakerOn;
      applyAudioRoute();
    },
    on: events.on,
  };
}
