INSERT INTO key_values VALUES ('circleList',
  json('{"circles": [{"id": "44444444-0000-4000-8000-000000000001", "name": "Family",
    "ownerId": "aaaaaaaa-0000-4000-8000-000000000001", "ownStatus": "paused", "inviterId": null,
    "sharingSince": null, "isMuted": true, "invite": {"code": "ACDE3479",
    "expiresAt": "2026-01-12T09:00:00.000Z"},
    "members": [{"id": "aaaaaaaa-0000-4000-8000-000000000001", "displayName": "Alex Novák",
    "bio": "", "avatarId": null, "isDeleted": false, "status": "paused", "sosStartedAt": null}],
    "geofences": [{"id": "44444444-0000-4000-8000-000000000002", "name": "Home", "lat": 60.1687,
    "lng": 24.9413, "radiusMeters": 150}], "events": []}], "isOtherDeviceReporting": false}'));
INSERT INTO key_values VALUES ('lastPing',
  json('{"lat": 60.168731, "lng": 24.941357, "accuracyMeters": 15, "batteryPercent": 64,
    "recordedAt": "2026-01-10T11:55:00.000Z"}'));
INSERT INTO key_values VALUES ('dismissedCircleEventIds',
  json('["44444444-0000-4000-8000-000000000003"]'));
INSERT INTO key_values VALUES ('assistantStatus',
  json('{"isConfigured": true, "link": null, "authorization": null}'));

INSERT INTO buffered_pings VALUES (1,
  json('{"lat": 60.168731, "lng": 24.941357, "accuracyMeters": 15, "batteryPercent": 64,
    "recordedAt": "2026-01-10T11:55:00.000Z"}'));
INSERT INTO pending_circle_statuses VALUES (1, '44444444-0000-4000-8000-000000000001', 'active');
