import { config } from "dotenv";
import { openPool } from "./src/config/database";
import { consoleLogger } from "./src/config/logger";
import { readSatelliteSettings } from "./src/config/satellite";
import { readEnvironment } from "./src/config/settings";
import { readWeatherSources } from "./src/config/weather";
import { ffmpegConverter } from "./src/services/convoy/voiceConverter";
import { smtpMailer } from "./src/services/mailer";
import { startServer } from "./src/start";

async function main(): Promise<void> {
  config({ quiet: true });
  const environment = readEnvironment(process.env);
  const logger = consoleLogger("http");
  const pool = openPool({ connectionString: environment.DATABASE_URL }, logger);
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
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.stop().then(() => pool.end()));
}

main().catch((error: Error) => {
  console.error(error.message || error);
  process.exit(1);
});
