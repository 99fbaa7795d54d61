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

export function getInbox(user) {
  return getAdmin().firestore.collection(`users/${user.userId}/alerts`);
}

export async function countDeviceTokens(user) {
  const tokens = await getAdmin()
    .firestore.collection('deviceTokens')
    .where('userId', '==', user.userId)
    .get();
  return tokens.size;
}

/** Returns the titles in the notification centre, oldest first. */
export function listNotifications(page) {
  return page.evaluate(() =>
    window.engawaDevice.presentedNotifications.map(({ title }) => title),
  );
}

/** Sends the signed-in app to the background with notifications allowed, so that alerts are recorded. */
export async function moveToBackground(page) {
  await page.getByRole('tablist').waitFor();
  await page.evaluate(() => {
    window.engawaDevice.permissions.notifications = 'granted';
    window.engawaDevice.setForeground(false);
  });
}
