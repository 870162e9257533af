export interface AddContactParams {
  phoneNumber?: string;
  /** The server of `phoneNumber`. The default is the session's server. */
  serverUrl?: string;
  /** Returns to a contact picker after adding, instead of opening the conversation. */
  shouldGoBack?: boolean;
}

export type ContactParamList = {
  /** `distanceKm` is set when the profile opens from Nearby. */
  PublicProfile: { userId: string; distanceKm?: number };
  AddContact: AddContactParams | undefined;
  ContactCode: undefined;
  ScanContactCode: undefined;
};
