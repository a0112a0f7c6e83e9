import { setImmediate as letOthersRun } from "node:timers/promises";
import { getOrMake } from "@twotrack/core/work/collections";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import pLimit from "p-limit";
import { offLoop } from "../../work/offLoop";
import { type CapMessage, readCapMessage, readCapSummary } from "./cap";
import { download } from "./source";
import { attributeOf, childrenOf, type Element, textOf } from "./xml";

const MOST_MESSAGES = 1000;

export interface FeedContent {
  messages: CapMessage[];
  /** The listed messages that were updated or cancelled, also by ones that are no longer listed. */
  replaced: string[];
  /** Whether every listed message could be read. */
  whole: boolean;
}

async function downloadXml(url: string): Promise<Element> {
  const xml = await download(url);
  return offLoop(xml.length, "parseXml", xml);
}

function linkOf(entry: Element): string {
  const links = childrenOf(entry, "link");
  const link = links.find((each) => attributeOf(each, "type").includes("cap")) ?? links[0];
  return attributeOf(link, "href") || textOf(link);
}

/** One CAP message, or an Atom or RSS list of them. */
export class CapFeed {
  private readonly linked = loadOnce<CapMessage | null>(MOST_MESSAGES);
  private readonly downloads = pLimit(4);

  constructor(private readonly url: string) {}

  async read(before?: FeedContent): Promise<FeedContent> {
    const listed = this.messagesIn(await downloadXml(this.url));
    const outcomes = await Promise.allSettled(
      listed.slice(0, MOST_MESSAGES).map((entries) => this.readMessage(entries)),
    );
    const read = outcomes.flatMap((outcome) => (outcome.status === "fulfilled" ? [outcome.value] : []));
    const whole = read.length === listed.length;
    // The unread message may be the update of one that has left the list, so those stay until they expire.
    const carried = whole
      ? []
      : before?.messages.filter(({ infos }) => infos.en.some(({ expires }) => (expires ?? 0) > Date.now()));
    const all = [...(carried ?? []), ...read.filter((message) => message !== null)];
    const messages = [...new Map(all.map((message) => [message.id, message])).values()];
    const replaced = new Set([...(before?.replaced ?? []), ...messages.flatMap(({ replaces }) => replaces)]);
    return { messages, replaced: messages.map(({ id }) => id).filter((id) => replaced.has(id)), whole };
  }

  /** For each message, the elements that stand for it. */
  private messagesIn(document: Element): Element[][] {
    if (document.alert) return [[document]];
    if (!document.feed && !document.rss) throw new Error("It is neither CAP, Atom nor RSS");
    const byMessage = new Map<unknown, Element[]>();
    for (const entry of [...childrenOf(document, "feed", "entry"), ...childrenOf(document, "rss", "channel", "item")])
      getOrMake(byMessage, textOf(entry, "identifier") || entry, () => []).push(entry);
    return [...byMessage.values()];
  }

  private async readMessage(entries: Element[]): Promise<CapMessage | null> {
    // A few at a time, since a feed may hold a thousand messages itself.
    await this.downloads(() => letOthersRun());
    const [entry] = entries;
    const [inline] = [...childrenOf(entry, "alert"), ...childrenOf(entry, "content", "alert")];
    if (inline) return readCapMessage(inline);
    try {
      return await this.follow(entry);
    } catch (error) {
      if (!entry.event) throw error;
      return readCapSummary(entries);
    }
  }

  /** Only the operator chooses which hosts this server calls, so a feed's links must stay on its own. */
  private async follow(entry: Element): Promise<CapMessage | null> {
    const link = new URL(linkOf(entry), this.url);
    if (link.origin !== new URL(this.url).origin) throw new Error("It links to another host");
    return this.linked(`${link.href} ${textOf(entry, "updated")}${textOf(entry, "pubDate")}`, async () => {
      const [alert] = childrenOf(await this.downloads(downloadXml, link.href), "alert");
      if (!alert) throw new Error("It links to something that is not CAP");
      return readCapMessage(alert);
    });
  }
}
