export type ContactParamList = {
  PublicProfile: { userId: string };
  AddContact: { phoneNumber?: string } | undefined;
  ContactCode: undefined;
  ScanContactCode: undefined;
};
