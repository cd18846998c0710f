# UNTESTED: this file has never been built, since no container runtime was at hand.
# Debian, because fs-native-extensions has no build for Alpine's musl.
FROM node:22-bookworm-slim AS build
WORKDIR /source
ENV EXPO_NO_TELEMETRY=1
COPY . .
RUN npm run build && npm pack --ignore-scripts --pack-destination /tmp

FROM node:22-bookworm-slim
# ffmpeg converts the videos that some browsers cannot play.
RUN apt-get update && apt-get install -y --no-install-recommends ffmpeg && rm -rf /var/lib/apt/lists/*
RUN --mount=from=build,source=/tmp,target=/packed \
    npm install --global --ignore-scripts /packed/horse-marketplace-*.tgz \
    && npm cache clean --force \
    && install -d -o node -g node -m 700 /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000 DATA_DIR=/data
VOLUME /data
EXPOSE 4000
HEALTHCHECK --start-period=60s \
    CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["horse-marketplace"]
CMD ["serve"]
