export type CallParamList = {
  /** Shows the device's incoming or current call. */
  Call: undefined;
  NewCall: undefined;
};
