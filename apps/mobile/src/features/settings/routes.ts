export type SettingsParamList = {
  BlockedUsers: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
};
