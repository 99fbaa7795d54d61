import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '@/dev/ports';
import { FUNCTIONS_REGION } from '@/domain/callables';
import { createInboxPushSender } from '@/functions/src/alerts/createInboxPushSender';
import { createSmtpMailSender } from '@/functions/src/auth/createSmtpMailSender';
import { createFunctions } from '@/functions/src/createFunctions';
import { parseIceServers } from '@/functions/src/spaces/iceServers';

const ports = getPorts();
/** The address at which clients reach this machine; `npm run dev:phone` sets it. */
const publicHost = process.env.PUBLIC_HOST ?? LOOPBACK_HOST;
const app = initializeApp();
const db = getFirestore(app);
const clock = { now: Date.now };

export = createFunctions({
  db,
  auth: getAuth(app),
  clock,
  pushSender: createInboxPushSender(db, clock),
  mailSender: createSmtpMailSender(() => ({
    url: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    from: 'Engawa <no-reply@example.com>',
    requireTls: false,
  })),
  config: {
    getCodeHashKey: () => 'development-only',
    getAvatarBaseUrl: () =>
      `http://${publicHost}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/getAvatar`,
    getIceServers: () => parseIceServers(process.env.ICE_SERVERS ?? ''),
  },
});
