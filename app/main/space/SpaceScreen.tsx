export function SpaceScreen() {
  return null;
}
