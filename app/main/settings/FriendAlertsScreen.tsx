export function FriendAlertsScreen() {
  return null;
}
