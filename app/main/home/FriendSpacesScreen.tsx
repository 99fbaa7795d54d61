export function FriendSpacesScreen() {
  return null;
}
