UPDATE conversations SET server_hash = 'hash';
