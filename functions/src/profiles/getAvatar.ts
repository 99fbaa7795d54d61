import type { IncomingMessage, ServerResponse } from 'node:http';
import { idSchema } from '@/domain/ids';
import type { Backend } from '../common/Backend';
import { getCollection } from '../common/collections';
import { getAvatarId } from './avatars';

/** Serves `GET …/{avatarId}`. The random ID is the only access control. */
export async function getAvatar(
  { db }: Backend,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.writeHead(405, { Allow: 'GET, HEAD' }).end();
    return;
  }

  const [path = ''] = (request.url ?? '').split('?');
  const { data: avatarId } = idSchema.safeParse(getAvatarId(path));
  const avatar =
    avatarId && (await getCollection(db, 'avatars').doc(avatarId).get()).data();
  if (!avatar) {
    response.writeHead(404).end();
    return;
  }

  response
    .writeHead(200, {
      'Content-Type': 'image/jpeg',
      'Content-Length': avatar.jpeg.length,
      'Cache-Control': 'private, max-age=31536000, immutable',
      'X-Content-Type-Options': 'nosniff',
    })
    .end(avatar.jpeg);
}
