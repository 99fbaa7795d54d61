export function RoomEditorScreen() {
  return null;
}
