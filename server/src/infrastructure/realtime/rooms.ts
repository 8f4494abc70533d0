import type { Role } from '@frostcall/contract';

export interface SocketIdentity {
  sessionId: string;
  userId: string;
  role: Role;
  siteIds: string[];
}

export const getUserRoom = (userId: string): string => `user:${userId}`;
export const getMembersRoom = (siteId: string): string => `members:${siteId}`;
export const getLeadsRoom = (siteId: string): string => `leads:${siteId}`;

export function listRooms({ userId, role, siteIds }: SocketIdentity): string[] {
  const leadsRooms = role === 'lead' ? siteIds.map(getLeadsRoom) : [];
  return [getUserRoom(userId), ...siteIds.map(getMembersRoom), ...leadsRooms];
}
