name: all-one-messenger

# Audio needs many UDP ports, and the SIP gateway checks callers' real addresses, so the services
# share the host's network. Only Caddy, audio, SIP and TURN listen beyond loopback.
x-service: &service
  network_mode: host
  restart: unless-stopped
  logging:
    driver: local

x-app: &app
  <<: *service
  init: true
  build:
    context: ..
    dockerfile: deploy/Dockerfile

services:
  caddy:
    <<: *service
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  postgres:
    <<: *service
    image: postgres:17
    command: [-c, listen_addresses=127.0.0.1]
    environment:
      POSTGRES_DB: all_one_messenger
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
      # By default the image trusts loopback, which here is the whole host.
      POSTGRES_INITDB_ARGS: --auth-host=scram-sha-256
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1]
      interval: 5s
    volumes:
      - database:/var/lib/postgresql/data

  server:
    <<: *app
    depends_on:
      postgres:
        condition: service_healthy
    env_file: .env
    environment:
      DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD}@127.0.0.1/all_one_messenger
      SECRET_KEY: ${SECRET_KEY:?}
      SIP_DOMAIN: ${DOMAIN}
      SMTP_URL: ${SMTP_URL:?}
      STORAGE_DIRECTORY: /data
      TRUSTED_PROXIES: 127.0.0.1
      TURN_URLS: turn:${DOMAIN}:3478?transport=tcp
    volumes:
      - attachments:/data
      - ./keys:/keys:ro

  media-server:
    <<: *app
    command: [node, apps/media-server/dist/main.js]
    environment:
      MEDIA_ANNOUNCED_IP: ${PUBLIC_IP:?}
      MEDIA_PUBLIC_URL: wss://${DOMAIN}/media
      MEDIA_SECRET: ${MEDIA_SECRET:?}
      SPOOL_DIRECTORY: /data
    volumes:
      - recordings:/data

  sip-gateway:
    <<: *app
    command: [node, apps/sip-gateway/dist/main.js]
    environment:
      SIP_ANNOUNCED_IP: ${PUBLIC_IP}
      SIP_DOMAIN: ${DOMAIN}
      SIP_HOST: 0.0.0.0
      SIP_SECRET: ${SIP_SECRET:?}
      SIP_TLS_CERTIFICATE_PATH: ${SIP_TLS_CERTIFICATE_PATH:-}
      SIP_TLS_KEY_PATH: ${SIP_TLS_KEY_PATH:-}
    volumes:
      - ./keys:/keys:ro

  coturn:
    <<: *service
    image: coturn/coturn:4
    command: [-c, /turnserver.conf]
    configs: [turnserver.conf]

configs:
  # Relays only to this machine, where the media server is.
  turnserver.conf:
    content: |
      realm=${DOMAIN}
      use-auth-secret
      static-auth-secret=${TURN_SECRET:?}
      log-file=stdout
      no-cli
      no-tls
      no-dtls
      no-tcp-relay
      denied-peer-ip=0.0.0.0-255.255.255.255
      denied-peer-ip=::-ffff:ffff:ffff:ffff:ffff:ffff:ffff:ffff
      allowed-peer-ip=${PUBLIC_IP}

volumes:
  attachments:
  certificates:
  database:
  recordings:
