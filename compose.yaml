# UNTESTED: this file has never been run, since no container runtime was at hand.
# Put PUBLIC_URL and POSTGRES_PASSWORD (letters and digits) in .env, with any other settings from docs/operating.md.
services:
  server:
    build: .
    init: true
    restart: unless-stopped
    # Longer than the 30 seconds that the server gives to requests in flight.
    stop_grace_period: 35s
    env_file: .env
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?the address that people use, such as https://horses.example.com}
      DATABASE_URL: postgres://horses:${POSTGRES_PASSWORD:?a password for the database}@database/horses
    # For a TLS proxy on this machine. Name its address, as the container sees it, in TRUST_PROXY.
    ports:
      - 127.0.0.1:4000:4000
    volumes:
      - files:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: horses
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?a password for the database}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '--host=127.0.0.1', '--username=horses']
      interval: 5s

volumes:
  files:
  database:
