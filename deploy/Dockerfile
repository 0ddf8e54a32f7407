# Build from the repository's root: docker build -f deploy/Dockerfile .
FROM node:20-bookworm-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY core/package.json core/
COPY reader/package.json reader/
COPY backend/package.json backend/
COPY mobile/package.json mobile/
COPY dev/package.json dev/

FROM manifests AS build
RUN npm ci --ignore-scripts
COPY . .
RUN npm run build:server && EXPO_OFFLINE=1 npm run build:web

FROM manifests
ENV NODE_ENV=production
RUN npm ci --ignore-scripts --omit=dev -w backend -w reader -w core && npm cache clean --force
COPY backend/operate.js backend/
COPY backend/data backend/data
COPY --from=build /app/core/dist core/dist
COPY --from=build /app/reader/dist reader/dist
COPY --from=build /app/backend/dist backend/dist
COPY --from=build /app/mobile/dist/web mobile/dist/web
USER node
EXPOSE 3000
# Not `npm start`, so that SIGTERM reaches the server and it drains.
CMD ["node", "-C", "built", "backend/dist/main.js"]
