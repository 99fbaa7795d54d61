export function FocusSignalScreen() {
  return null;
}
