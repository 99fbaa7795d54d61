import { getAdmin } from '@/dev/server/admin';

function getAlertSettingsReference(user) {
  return getAdmin().firestore.doc(`notifyPrefs/${user.userId}`);
}

export async function readAlertSettings(user) {
  return (await getAlertSettingsReference(user).get()).data();
}

export function updateAlertSettings(user, changes) {
  return getAlertSettingsReference(user).update(changes);
}
