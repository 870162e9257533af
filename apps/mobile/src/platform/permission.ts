/** `undetermined` means that a request would show the system prompt. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** A device capability that the user must permit. */
export interface PermissionSource {
  /** Reads the permission without a prompt, as on return from the system settings. */
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt, unless the user has already given a final answer. */
  requestPermission(): Promise<PermissionStatus>;
}
