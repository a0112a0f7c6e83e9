import { eventCodeSchema } from "../contract/event";
import { codePartOf } from "../contract/links";

/** Null for any other link. */
export function eventCodeIn(link: string): string | null {
  return eventCodeSchema.safeParse(codePartOf(link, "event")).data ?? null;
}

export function appEventLink(code: string): string {
  return `twotrack://event/${code}`;
}

/** The spectators' link does not give away the code. */
export function webEventLinks(
  serverUrl: string,
  { id, code }: { id: string; code: string },
): { invite: string; live: string } {
  const server = serverUrl.replace(/\/$/, "");
  return { invite: `${server}/event/${code}`, live: `${server}/live/${id}` };
}
