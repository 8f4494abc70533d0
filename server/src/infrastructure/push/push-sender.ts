import type { PushPayload } from '@frostcall/contract';

export interface PushSender {
  /** Called with a device's push token when a user stores one. */
  register(token: string): Promise<void>;
  send(userIds: string[], payload: PushPayload): Promise<void>;
}
