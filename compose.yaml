# Kickstand on Postgres, behind Caddy for HTTPS. docs/operating.md lists what goes into .env.
name: kickstand

# Docker's default driver never trims a log.
x-logging: &rotated
  driver: local

services:
  app:
    build: .
    restart: unless-stopped
    logging: *rotated
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://kickstand:${POSTGRES_PASSWORD:?set it in .env}@database/kickstand
      PUBLIC_URL: https://${DOMAIN:?set it in .env}
      # No port is published, so only Caddy, on the private network, can connect.
      TRUST_PROXY: uniquelocal
    volumes:
      - app:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    logging: *rotated
    environment:
      POSTGRES_USER: kickstand
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host=127.0.0.1 --username=kickstand
      interval: 5s
      retries: 12

  proxy:
    image: caddy:2
    restart: unless-stopped
    logging: *rotated
    command: caddy reverse-proxy --from ${DOMAIN:?set it in .env} --to app:3000
    ports:
      - "80:80"
      - "443:443"
    volumes:
      - certificates:/data

volumes:
  app:
  database:
  certificates:
