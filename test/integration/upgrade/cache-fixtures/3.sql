UPDATE key_values SET json = json_set(json, '$.nearbyRadiusKm', 60) WHERE key = 'currentUser';
