import { instantSchema } from "@twotrack/core/contract/basics";
import { z } from "zod";
import { Observable } from "../base/observable";
import type { Records } from "../storage/records";

const linkSchema = z.object({
  ownerId: z.string(),
  id: z.string(),
  /** The version on which phone and server last agreed. */
  synced: instantSchema.nullable(),
  /** Versions sent since with no answer, any of which the server may hold. */
  tried: z.array(instantSchema),
});
const LINK = { name: "cloudLink", schema: linkSchema };

export type Link = z.infer<typeof linkSchema>;
export type LinkKey = Pick<Link, "ownerId" | "id">;

export function nameOf({ ownerId, id }: LinkKey): string {
  return `${ownerId}.${id}`;
}

/** The versions that this phone may replace, because it has seen them. */
export function seenVersions({ synced, tried }: Link): number[] {
  return synced === null ? tried : [synced, ...tried];
}

/** What this phone knows of each route's copy in the cloud. Null until it has been read. */
export class Links extends Observable<{ links: Record<string, Link> | null }> {
  constructor(private readonly records: Records) {
    super({ links: null });
  }

  async load(): Promise<void> {
    const stored = this.state.links ? [] : await this.records.all(LINK);
    if (!this.state.links) this.set({ links: Object.fromEntries(stored.map((link) => [nameOf(link), link])) });
  }

  get({ ownerId, id }: LinkKey): Link {
    return this.state.links?.[nameOf({ ownerId, id })] ?? { ownerId, id, synced: null, tried: [] };
  }

  async put(link: Link): Promise<void> {
    await this.records.put(LINK, link, nameOf(link));
    this.set({ links: { ...this.state.links, [nameOf(link)]: link } });
  }

  async remove(key: LinkKey): Promise<void> {
    if (!this.state.links?.[nameOf(key)]) return;
    await this.records.remove(LINK, nameOf(key));
    const { [nameOf(key)]: removed, ...links } = this.state.links;
    this.set({ links });
  }
}
