export const INFRASTRUCTURE_MIGRATION = `
  -- rate-limiter-flexible requires these columns, in this order.
  CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );

  CREATE TABLE server_processes (
    id uuid PRIMARY KEY,
    heartbeat_at timestamptz NOT NULL DEFAULT now()
  );
`;
