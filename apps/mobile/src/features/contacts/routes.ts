export type ContactParamList = {
  PublicProfile: { userId: string };
  /** `serverUrl` is the server of `phoneNumber`. The default is the session's server. */
  AddContact: { phoneNumber?: string; serverUrl?: string } | undefined;
  ContactCode: undefined;
  ScanContactCode: undefined;
};
