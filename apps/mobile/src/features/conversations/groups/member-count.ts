export function formatMemberCount(memberCount: number): string {
  return memberCount === 1 ? '1 member' : `${memberCount} members`;
}
