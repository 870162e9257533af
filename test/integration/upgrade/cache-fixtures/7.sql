-- A trigger fills conversation_photos.
UPDATE conversations
  SET json = json_set(json, '$.members[1].avatarId', 'ffffffff-0000-4000-8000-000000000001');
