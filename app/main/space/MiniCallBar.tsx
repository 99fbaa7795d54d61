export function MiniCallBar() {
  return null;
}
