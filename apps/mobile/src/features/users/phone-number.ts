/** Groups an 8-digit number for display: "4821 0937". */
export function formatPhoneNumber(phoneNumber: string): string {
  return `${phoneNumber.slice(0, 4)} ${phoneNumber.slice(4)}`;
}
