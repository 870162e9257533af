/** The authenticated origin of a request or a socket. */
export interface Caller {
  userId: string;
  deviceId: string;
}
