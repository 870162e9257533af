import { PREVIEW_USERS } from './sample-data/sample-users';

export interface DevelopmentAddresses {
  serverUrl: string;
  sipAddress: string;
  metroUrl: string;
  previewUrl: string;
}

export function printAddresses({
  serverUrl,
  sipAddress,
  metroUrl,
  previewUrl,
}: DevelopmentAddresses): void {
  const deviceLines = PREVIEW_USERS.map(
    (user, index) => `    ${previewUrl}/?deviceId=${index + 1}   try ${user.email}`,
  );
  const lines = [
    '',
    'All One Messenger is running. Ctrl-C stops it.',
    '',
    '  In Chromium, each address is its own device:',
    ...deviceLines,
    '  Any other email address gets an empty account. Sign-in codes appear here.',
    '',
    `  Server:            ${serverUrl}`,
    `  SIP gateway:       ${sipAddress}`,
    `  Metro for a phone: ${metroUrl}`,
    '',
  ];
  console.log(lines.join('\n'));
}
