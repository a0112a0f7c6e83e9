import { MAX_MEMBERS } from "@twotrack/core/convoy/limits";

export interface Rate {
  limit: number;
  windowS: number;
  /** Whose requests count together. */
  per: "ipAddress" | "user" | "email";
  /** Counts only the requests that find nothing, as guesses at a code do. */
  onlyMisses?: boolean;
  /** Counts in each node's memory, since a query would cost more than the request. */
  eachNode?: boolean;
}

const [MINUTE, QUARTER_HOUR, HOUR, DAY] = [60, 900, 3600, 86_400];

/** A whole convoy may be behind the address of one mast or campsite, so an address gets a share for each phone. */
function eachPhone(limit: number, windowS: number): Rate {
  return { limit: limit * MAX_MEMBERS, windowS, per: "ipAddress" };
}

function eachUser(limit: number, windowS: number): Rate {
  return { limit, windowS, per: "user" };
}

/** Routes that name one rate share one count. */
export const RATES = {
  guests: eachPhone(10, QUARTER_HOUR),
  codes: eachPhone(4, QUARTER_HOUR),
  mails: { limit: 5, windowS: QUARTER_HOUR, per: "email" },
  dailyMails: { limit: 20, windowS: DAY, per: "email" },
  signIns: eachPhone(10, QUARTER_HOUR),
  receipts: eachUser(60, QUARTER_HOUR),
  routeUploads: eachUser(120, MINUTE),
  convoyChanges: eachUser(200, QUARTER_HOUR),
  userInvites: { ...eachUser(10, QUARTER_HOUR), onlyMisses: true },
  addressInvites: { ...eachPhone(10, QUARTER_HOUR), onlyMisses: true },
  eventCalls: { ...eachUser(600, MINUTE), eachNode: true },
  eventPlans: eachUser(20, MINUTE),
  eventLedgers: eachUser(60, MINUTE),
  eventTraces: eachUser(30, MINUTE),
  eventRescores: eachUser(4, MINUTE),
  eventCodes: eachUser(10, MINUTE),
  wrongEventCodes: { ...eachPhone(4, QUARTER_HOUR), onlyMisses: true },
  videos: eachPhone(2, HOUR),
  weather: eachPhone(20, MINUTE),
  radarTiles: { ...eachPhone(100, MINUTE), eachNode: true },
  satelliteTiles: { ...eachPhone(100, MINUTE), eachNode: true },
} satisfies Record<string, Rate>;
