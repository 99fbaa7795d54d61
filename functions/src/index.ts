import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  defineSecret,
  defineString,
  projectID,
} from 'firebase-functions/params';
import { FUNCTIONS_REGION } from '@/domain/callables';
import { createInboxPushSender } from './alerts/createInboxPushSender';
import { createSmtpMailSender } from './auth/createSmtpMailSender';
import { createFunctions } from './createFunctions';
import { parseIceServers } from './spaces/iceServers';

const codeHashKey = defineSecret('CODE_HASH_KEY');
const smtpUrl = defineSecret('SMTP_URL');
const iceServers = defineSecret('ICE_SERVERS');
const mailFrom = defineString('MAIL_FROM', {
  description:
    'The sender of sign-in codes, e.g. Engawa <no-reply@example.com>',
});

const app = initializeApp();
const db = getFirestore(app);
const clock = { now: Date.now };

export = createFunctions(
  {
    db,
    auth: getAuth(app),
    clock,
    pushSender: createInboxPushSender(db, clock),
    mailSender: createSmtpMailSender(() => ({
      url: smtpUrl.value(),
      from: mailFrom.value(),
      requireTls: true,
    })),
    config: {
      getCodeHashKey: () => codeHashKey.value(),
      getAvatarBaseUrl: () =>
        `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net/getAvatar`,
      getIceServers: () => parseIceServers(iceServers.value()),
    },
  },
  {
    requestCode: [codeHashKey, smtpUrl],
    verifyCode: [codeHashKey],
    enterSpace: [iceServers],
  },
);
