import type { SharingNotices } from './sharing-notices';

/** Each platform links only its own notification library. */
export function createSharingNotices(): SharingNotices;
