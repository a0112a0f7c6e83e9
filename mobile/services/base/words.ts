import "intl-pluralrules";
import type { Problem } from "@twotrack/core/contract/error";
import { type Language, languageSchema, type Settings } from "@twotrack/core/contract/settings";
import { getOrMake } from "@twotrack/core/work/collections";
import { createInstance, type TFunction } from "i18next";
import QuickLRU from "quick-lru";
import type { System } from "../../device/types/system";
import * as de from "../../locales/de";
import * as en from "../../locales/en";
import type { StoredValue } from "../storage/storedValue";
import { Format } from "./format";
import { Observable } from "./observable";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RECENT_TEXTS = 300;

export interface Wording {
  language: Language;
  t: TFunction;
  format: Format;
  explain: (problem: Problem) => string;
}

export function preferredLanguage(codes: string[]): Language {
  return codes.map((code) => languageSchema.safeParse(code).data).find(Boolean) ?? "en";
}

export function wordingFor(language: Language, units: Settings["units"]): Wording {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { en: { translation: { ...en } }, de: { translation: { ...(de satisfies typeof en) } } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  const translate = translator.getFixedT(language) as (key: string, options?: object) => string;
  // A look-up costs i18next more than React takes to render the label, and most texts are asked for again and again.
  const recent = new QuickLRU<string, string>({ maxSize: RECENT_TEXTS });
  const t = ((key: string, options?: object) =>
    getOrMake(recent, options ? key + JSON.stringify(options) : key, () => translate(key, options))) as TFunction;
  const format = new Format(language, units);
  translator.services.formatter?.add("bytes", (count: number) => format.bytes(count));
  translator.services.formatter?.add("distance", (metres: number) => format.distance(metres));
  const explain = ({ code, params }: Problem): string =>
    t(code.replace(".", ".errors."), { replace: params, defaultValue: t("common.errors.unexpected") });
  return { language, t, format, explain };
}

/** Text for screens, speech and notifications, in the language and units of the settings. */
export class Words extends Observable<Wording> {
  constructor(settings: StoredValue<Settings>, system: System) {
    const current = (): Wording => {
      const { language, units } = settings.state;
      return wordingFor(preferredLanguage([language, ...system.languages()]), units);
    };
    super(current());
    settings.store.subscribe(({ language, units }, before) => {
      if (language !== before.language || units !== before.units) this.set(current());
    });
  }
}
