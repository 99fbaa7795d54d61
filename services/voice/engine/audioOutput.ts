/** Device labels are localised, and nothing else identifies the earpiece. */
const EARPIECE_LABEL = /receiver|earpiece|レシーバー/i;
const DEFAULT_SINK_ID = '';

export interface AudioOutput {
  /** Plays `track` until the returned function is called. */
  playTrack(track: MediaStreamTrack): () => void;
  setSpeaker(isSpeakerOn: boolean): Promise<void>;
}

/**
 * Selects the earpiece on iOS, where the WebView has its own audio session.
 * Android's WebView has no `setSinkId` and follows the app's audio mode.
 */
export function createAudioOutput(): AudioOutput {
  const players = new Set<HTMLAudioElement>();
  let sinkId = DEFAULT_SINK_ID;

  function applySink(player: HTMLAudioElement) {
    if (!('setSinkId' in player) || player.sinkId === sinkId) return;
    player.setSinkId(sinkId).catch(console.warn);
  }

  return {
    playTrack(track) {
      const player = document.createElement('audio');
      player.autoplay = true;
      player.srcObject = new MediaStream([track]);
      document.body.append(player);
      players.add(player);
      applySink(player);
      return () => {
        players.delete(player);
        player.srcObject = null;
        player.remove();
      };
    },
    async setSpeaker(isSpeakerOn) {
      const devices = await navigator.mediaDevices.enumerateDevices();
      const earpiece = devices.find(
        ({ kind, label }) =>
          kind === 'audiooutput' && EARPIECE_LABEL.test(label),
      );
      sinkId = earpiece && !isSpeakerOn ? earpiece.deviceId : DEFAULT_SINK_ID;
      players.forEach(applySink);
    },
  };
}
