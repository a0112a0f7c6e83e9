import { XMLValidator } from "fast-xml-parser";

const POINT_END = "</trkpt>";
/** A text or an attribute's value that is only a number or a time. */
const FIGURE = /(>|=")[\d.:TZ+-]+(?=[<"])/g;
/** What could end a comment, CDATA or an instruction that began before the point did. */
const ENDS_SOMETHING = /--|\]\]|\?/;
const MOST_SHAPES = 200;

/** Checks documents with fast-xml-parser's validator, which is spared the points that differ only in their figures. */
export class WellFormedCheck {
  private readonly soundShapes = new Set<string>();

  /** Null when it is well-formed. */
  damagedLine(xml: string): number | null {
    const pieces = xml.replace(FIGURE, "$1").split(POINT_END);
    const unproven = pieces.filter((piece, i) => i === 0 || i === pieces.length - 1 || !this.isSound(piece));
    if (XMLValidator.validate(unproven.join(POINT_END)) === true) return null;
    const verdict = XMLValidator.validate(xml);
    return verdict === true ? null : verdict.err.line;
  }

  private isSound(shape: string): boolean {
    if (this.soundShapes.has(shape)) return true;
    if (this.soundShapes.size >= MOST_SHAPES || ENDS_SOMETHING.test(shape)) return false;
    const sound = XMLValidator.validate(`<trkseg>${shape}${POINT_END}</trkseg>`) === true;
    if (sound) this.soundShapes.add(shape);
    return sound;
  }
}
