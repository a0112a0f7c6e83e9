import { launch } from "./src/config/launch";
import { readSatelliteSettings } from "./src/config/satellite";
import { readEnvironment } from "./src/config/settings";
import { readWeatherSources } from "./src/config/weather";
import { ffmpegConverter } from "./src/services/convoy/voiceConverter";
import { smtpMailer } from "./src/services/mailer";
import { startServer } from "./src/start";

await launch(readEnvironment, async (environment, { pool, logger }) => {
  const server = await startServer(
    {
      pool,
      logger,
      mapsDir: environment.MAPS_DIR,
      satellite: readSatelliteSettings(process.env),
      weather: readWeatherSources(process.env),
      appleTeamId: environment.APPLE_TEAM_ID,
      androidCertificates: environment.ANDROID_CERTIFICATES,
      tokenSecret: environment.TOKEN_SECRET,
      proxyHops: environment.PROXY_HOPS,
      voiceConverter: ffmpegConverter(),
      mailer: smtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    },
    environment.PORT,
  );
  logger.info(`Listening on port ${server.port}`);
  return server;
});
