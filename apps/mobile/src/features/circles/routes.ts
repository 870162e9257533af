import type { CirclePreview, Geofence } from '@all-one/protocol';

interface CircleParams {
  circleId: string;
}

export type CircleParamList = {
  /** The circle's map, on which `userId` is selected, or its invitation until the user accepts. */
  Circle: CircleParams & { userId?: string };
  CircleInfo: CircleParams;
  CircleInvite: CircleParams;
  NewCircle: undefined;
  RenameCircle: CircleParams & { name: string };
  JoinCircle: undefined;
  CircleConsent: { inviteCode: string; preview: CirclePreview };
  GeofenceList: CircleParams;
  /** Without `geofence`, it creates one. */
  GeofenceEditor: CircleParams & { geofence?: Geofence };
  Sos: CircleParams & { name: string };
};
