export function MicrophoneNoticeOverlay() {
  return null;
}
