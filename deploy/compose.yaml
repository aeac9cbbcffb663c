# The server, PostgreSQL and Caddy on one machine. The settings are in .env: see .env.example.
name: waxwing

x-server: &server
  build:
    context: ..
    dockerfile: deploy/Dockerfile
  env_file: .env
  environment:
    WAXWING_DATABASE_URL: postgresql://waxwing:${POSTGRES_PASSWORD}@postgres/waxwing
    # The server publishes no port, so only these containers reach it, from Docker's address pools.
    WAXWING_TRUSTED_PROXIES: 10.0.0.0/8,172.16.0.0/12,192.168.0.0/16
  read_only: true
  tmpfs: [/tmp]
  cap_drop: [ALL]
  security_opt: ['no-new-privileges:true']

services:
  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: waxwing
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    # By default an error's log entry can quote the row, with users' addresses.
    command: [postgres, -c, log_error_verbosity=terse]
    volumes: ['postgres-data:/var/lib/postgresql/data']
    healthcheck:
      # Over TCP, because the server that runs during initialization answers on the Unix socket.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=waxwing]
      interval: 5s
      retries: 12

  migrate:
    <<: *server
    command: [migrate]
    depends_on:
      postgres: { condition: service_healthy }

  server:
    <<: *server
    restart: unless-stopped
    # Workers have 20 seconds to answer the requests in progress.
    stop_grace_period: 30s
    ulimits:
      nofile: 65536
    depends_on:
      migrate: { condition: service_completed_successfully }

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      WAXWING_HOST: ${WAXWING_HOST:?Set it in .env}
      WAXWING_UPSTREAM: server:8000
    ports: ['80:80', '443:443']
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy-data:/data

volumes:
  postgres-data:
  caddy-data:
