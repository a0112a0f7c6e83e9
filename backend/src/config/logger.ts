import { createLogger, format, type Logger, transports } from "winston";

export function consoleLogger(level: "error" | "warn" | "http"): Logger {
  return createLogger({
    level,
    format: format.combine(format.timestamp(), format.json()),
    transports: [new transports.Console()],
  });
}
