import type { Realtime } from '../realtime/realtime';
import type { PushSender } from './push-sender';

/** Emits notifications to connected apps, which display them locally. */
export function createSocketPushSender(realtime: Realtime): PushSender {
  return {
    // A socket is addressed by its user, so this transport has no use for a device token.
    register: () => Promise.resolve(),
    send(userIds, payload) {
      realtime.emitToUsers(userIds, 'push', payload);
      return Promise.resolve();
    },
  };
}
