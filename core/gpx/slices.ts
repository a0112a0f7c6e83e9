import { EntityDecoder } from "@nodable/entities";
import { AppError } from "../contract/error";
import { PointRuns, RUN } from "./pointRuns";
import { type Attributes, damagedLine, parsed, tagOf, type XmlNode } from "./xml";

/** Told of each element in the document's order. `text` is what the element itself holds. */
export interface XmlListener {
  open(tag: string, attributes: Attributes | undefined): void;
  close(text: string): void;
}

/** The most characters that a single text, comment or tag can be sure to be read with. */
const LONGEST_UNCUT = 250_000;
const CUT = "twotrack-cut";

const entities = new EntityDecoder();

/** The elements around the marker that ends a slice. Null when the parser did not take it for an element. */
function openAtCut(nodes: XmlNode[]): string[] | null {
  const tags: string[] = [];
  for (let last = nodes.at(-1); last && last["#text"] === undefined; last = last[tagOf(last)].at(-1)) {
    if (tagOf(last) === CUT) return tags;
    tags.push(tagOf(last));
  }
  return null;
}

/**
 * fast-xml-parser reads only whole documents. So each slice is made one: the elements that the slice before left open
 * are opened again in front of it, and those that it leaves open are closed behind it.
 */
export class SlicedXml {
  private readonly runs = new PointRuns();
  private pending = "";
  private retryAt = 0;
  private open: string[] = [];
  private readonly texts: string[] = [];
  private linesRead = 0;

  constructor(private readonly listener: XmlListener) {}

  write(text: string): void {
    if (!this.pending && /^\s*[^<\s]/.test(text)) throw new AppError("gpx.notGpx");
    this.pending = this.pending ? this.pending + text : text.trimStart();
    // With no new tag there is no new place to cut, and looking for one would copy a long text over and over.
    if (this.pending.length < this.retryAt || !text.includes("<")) return;
    const slice = this.pending.slice(0, Math.max(0, this.pending.lastIndexOf("<")));
    const short = this.reopened(this.runs.shortened(slice));
    const nodes = parsed(`${short}<${CUT}/>`);
    const open = nodes && openAtCut(nodes);
    // A cut inside a comment, CDATA or the prolog waits for twice the text, which keeps the work linear.
    this.retryAt = open?.length ? 0 : 2 * this.pending.length;
    if (open?.length) this.take(slice, short, nodes, open);
    else if (this.pending.length > LONGEST_UNCUT)
      throw this.damageAt(1, this.pending.includes("<!") ? "gpx.longText" : undefined);
  }

  end(): void {
    const short = this.reopened(this.runs.shortened(this.pending));
    this.take(this.pending, short, parsed(short), []);
  }

  private damageAt(lineInSlice: number, code: string = "gpx.malformed"): AppError {
    return new AppError(code, { line: this.linesRead + lineInSlice });
  }

  private reopened(slice: string): string {
    return this.open.map((tag) => `<${tag}>`).join("") + slice;
  }

  private take(slice: string, short: string, nodes: XmlNode[] | null, open: string[]): void {
    const closers = open.reduceRight((xml, tag) => `${xml}</${tag}>`, "");
    const roots = nodes?.filter((node) => node["#text"] === undefined) ?? [];
    // A web page is seldom well-formed, and should be refused for what it is.
    if (roots.length > 0 && !/(^|:)gpx$/.test(tagOf(roots[0]))) throw new AppError("gpx.notGpx");
    if (damagedLine(short + closers) !== null) throw this.damageAt(damagedLine(this.reopened(slice) + closers) ?? 1);
    if (roots.length !== 1) throw this.damageAt(1);
    this.tell(roots, 0, this.open.length, open.length);
    this.open = open;
    this.pending = this.pending.slice(slice.length);
    this.linesRead += slice.split("\n").length - 1;
  }

  /** `begun` levels of first children were opened by an earlier slice, and `unended` levels of last children go on. */
  private tell(nodes: XmlNode[], depth: number, begun: number, unended: number): string {
    let text = "";
    for (let index = 0, last = nodes.length - 1; index <= last; index++) {
      const node = nodes[index];
      const characters = node["#text"];
      if (characters !== undefined) {
        text += characters.includes("&") ? entities.decode(characters) : characters;
        continue;
      }
      const tag = tagOf(node);
      if (tag === "#cdata") text += node[tag][0]["#text"];
      if (tag === RUN) this.runs.eachPoint(node, (point) => this.tell(point, depth, 0, 0));
      if (tag === "#cdata" || tag === RUN || tag === CUT) continue;
      const resumes = index === 0 && depth < begun;
      const goesOn = index === last && depth < unended;
      if (!resumes) this.listener.open(tag, node[":@"]);
      const earlier = resumes ? this.texts[depth] : "";
      const inner = earlier + this.tell(node[tag], depth + 1, resumes ? begun : 0, goesOn ? unended : 0);
      if (goesOn) this.texts[depth] = inner.trimStart();
      else this.listener.close(inner);
    }
    return text;
  }
}
