import type { PushPayload } from '@frostcall/contract';
import type { PushSender } from '@frostcall/server/infrastructure/push/push-sender';

export interface RecordedPush {
  userIds: string[];
  payload: PushPayload;
  sentAt: Date;
}

/** Appends each message to `pushes`, then forwards it to `pushSender`. */
export function createPushRecorder(pushSender: PushSender, pushes: RecordedPush[]): PushSender {
  return {
    register: token => pushSender.register(token),
    send(userIds, payload) {
      pushes.push({ userIds, payload, sentAt: new Date() });
      return pushSender.send(userIds, payload);
    },
  };
}
