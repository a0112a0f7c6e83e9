import type { Pool } from "pg";
import type { Logger } from "winston";
import type { PushGateway } from "./services/convoy/pushGateway";
import type { VoiceConverter } from "./services/convoy/voiceConverter";
import type { SatelliteSettings } from "./config/satellite";
import type { Mailer } from "./services/mailer";
import type { ReceiptVerifier } from "./services/premium";
import type { WeatherSources } from "./config/weather";

/** All that the server takes from outside. The entry point builds one and hands it in. */
export interface Context {
  pool: Pool;
  logger: Logger;
  mapsDir: string;
  /** Whose builds of the app may open this server's links. */
  appleTeamId?: string;
  androidCertificates?: string[];
  satellite?: SatelliteSettings;
  weather?: WeatherSources;
  tokenSecret: string;
  /** How many reverse proxies stand in front, whose word on the client's address is taken. */
  proxyHops?: number;
  mailer: Mailer;
  voiceConverter: VoiceConverter;
  pushGateway?: PushGateway;
  /** Without one, nothing can be bought. */
  receiptVerifier?: ReceiptVerifier;
}
