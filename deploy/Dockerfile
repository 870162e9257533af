# One image for the server, the media server and the SIP gateway. The build context is the
# repository's root.
FROM node:20-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm ci && npm run build
RUN rm -rf node_modules && npm ci --omit dev \
    --workspace apps/server --workspace apps/media-server --workspace apps/sip-gateway

FROM node:20-bookworm-slim
WORKDIR /app
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/apps/server apps/server
COPY --from=build /app/apps/media-server apps/media-server
COPY --from=build /app/apps/sip-gateway apps/sip-gateway
RUN install --directory --owner node /data
USER node
ENV NODE_ENV=production NODE_OPTIONS=--enable-source-maps
CMD ["node", "apps/server/dist/main.js"]
