import type { Circle, CircleMember, Profile } from '@all-one/protocol';
import { getDisplayName } from '../users/display-name';

export function listJoinedMembers({ members }: Circle): CircleMember[] {
  return members.filter((member) => member.status !== 'invited');
}

export function getMemberName(member: Profile, currentUserId: string): string {
  return member.id === currentUserId ? 'You' : getDisplayName(member);
}

export function hasSos(member: CircleMember): boolean {
  return member.sosStartedAt !== null;
}
