name: billetwise

x-database-url: &database-url
  DATABASE_URL: postgres://billetwise@database:5432/billetwise
  PGPASSWORD: ${POSTGRES_PASSWORD:?copy .env.example to .env and fill it in}

x-process: &process
  build:
    context: ..
    dockerfile: deploy/Dockerfile
  init: true
  restart: unless-stopped
  # An image may take 30 seconds to finish, and requests 10 more.
  stop_grace_period: 45s
  depends_on:
    database:
      condition: service_healthy

services:
  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: billetwise
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, billetwise]
      interval: 5s
      start_period: 30s

  api:
    <<: *process
    env_file: .env
    environment:
      <<: *database-url
      RUN_READER: 'false'
      # The API publishes no port, so only the proxy reaches it, from Docker's private network.
      TRUST_PROXY: uniquelocal
    healthcheck:
      test: [CMD, node, -e, "fetch('http://127.0.0.1:3000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
      interval: 15s
      start_period: 30s

  reader:
    <<: *process
    command: [node, -C, built, backend/dist/worker/main.js]
    environment: *database-url
    mem_limit: 2g
    cpu_shares: 256

  proxy:
    image: nginx:1.28-alpine
    restart: unless-stopped
    ports: ['80:80', '443:443']
    volumes:
      - ./nginx.conf:/etc/nginx/conf.d/default.conf:ro
      - ./tls:/etc/nginx/tls:ro
    depends_on: [api]

volumes:
  database:
