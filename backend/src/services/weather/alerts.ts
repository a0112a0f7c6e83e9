import type { Language } from "@twotrack/core/contract/settings";
import type { AlertReport, Shape, WeatherAlert } from "@twotrack/core/contract/weather";
import { type Bbox, bboxesMeet, bboxOf } from "@twotrack/core/geo/bbox";
import { hasExpired } from "@twotrack/core/weather/outlook";
import type { Context } from "../../context";
import { type AreaLookup, countryShapes, readAreaFile } from "./areas";
import type { CapArea, CapInfo } from "./cap";
import { CapFeed, type FeedContent } from "./feed";
import { Source } from "./source";

/** Germany's weather service draws the whole of a warning under this name, and then lists the places within it. */
const WHOLE_EVENT = "polygonal event area";
const MOST_NAMES = 6;

function placed({ shapes, geocodes }: CapArea, lookUp: AreaLookup): { shapes: Shape[]; whole: boolean } {
  if (shapes.length > 0) return { shapes, whole: true };
  // An area may be given in several schemes. One that is known in full is enough.
  const lacking = geocodes.filter((code) => lookUp(code).length === 0).map(({ scheme }) => scheme);
  return { shapes: geocodes.flatMap(lookUp), whole: geocodes.some(({ scheme }) => !lacking.includes(scheme)) };
}

function alertFrom(id: string, { areas, ...told }: CapInfo, lookUp: AreaLookup): WeatherAlert {
  const drawn = areas.filter(({ name, shapes }) => name === WHOLE_EVENT && shapes.length > 0);
  const named = areas.filter(({ name }) => name !== WHOLE_EVENT);
  const parts = (drawn.length > 0 ? drawn : named).map((area) => placed(area, lookUp));
  const names = [...new Set(named.map(({ name }) => name))];
  return {
    ...told,
    id,
    areaName: names.slice(0, MOST_NAMES).join(", ") + (names.length > MOST_NAMES ? " …" : ""),
    shapes: [...new Set(parts.flatMap(({ shapes }) => shapes))],
    wholeCountry: parts.length === 0 || parts.some(({ whole }) => !whole),
  };
}

/** The alerts in force, from every feed that the operator has named. */
export class AlertDesk {
  private readonly lookUp: AreaLookup;
  private readonly feeds: { country: Shape[] | null; source: Source<FeedContent> }[];

  constructor(context: Context) {
    this.lookUp = readAreaFile(context.weather?.areaFile);
    this.feeds = (context.weather?.alertFeeds ?? []).map(({ country, url }) => {
      const feed = new CapFeed(url);
      return {
        country: country ? countryShapes(country) : null,
        source: new Source<FeedContent>(context, url, (before) => feed.read(before)),
      };
    });
  }

  async report(bbox: Bbox, language: Language): Promise<AlertReport> {
    const near = (shapes: Shape[]): Shape[] => shapes.filter(({ outline }) => bboxesMeet(bboxOf(outline), bbox));
    const answers = await Promise.all(
      this.feeds
        .map(({ country, source }) => ({ reach: country && near(country), source }))
        .filter(({ reach }) => reach?.length !== 0)
        .map(async ({ reach, source }) => ({ reach, ...(await source.latest()) })),
    );
    const replaced = new Set(
      answers.flatMap(({ content }) =>
        content ? [...content.replaced, ...content.messages.flatMap(({ replaces }) => replaces)] : [],
      ),
    );
    const feeds = answers.map(({ content, failing, ...feed }) => ({
      ...feed,
      failing: failing || !content?.whole,
      alerts: (content?.messages ?? [])
        .filter(({ id }) => !replaced.has(id))
        .flatMap(({ id, infos }) =>
          infos[language].map((info, index) => alertFrom(`${id}#${index}`, info, this.lookUp)),
        )
        .map((alert) => ({ ...alert, shapes: near(alert.shapes) }))
        .filter((alert) => !hasExpired(alert, Date.now()) && (alert.wholeCountry || alert.shapes.length > 0)),
    }));
    return { bbox, feeds };
  }
}
