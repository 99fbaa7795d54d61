export function FocusHistoryScreen() {
  return null;
}
