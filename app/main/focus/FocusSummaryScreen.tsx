export function FocusSummaryScreen() {
  return null;
}
