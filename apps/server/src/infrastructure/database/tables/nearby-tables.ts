export interface NearbyTables {
  nearbyCells: { lat: number; lng: number; unitVector: string; lastPingAt: Date };
  nearbyPings: { userId: string; lat: number; lng: number; recordedAt: Date };
}
