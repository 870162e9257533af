export type SettingsParamList = {
  NotificationSettings: undefined;
  BlockedUsers: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
};
