import type { ProtectedArea } from "@twotrack/core/contract/places";
import { barePlace, distanceM } from "@twotrack/core/geo/point";
import type { Finding, TappedWay } from "@twotrack/core/places/inspect";
import type { Spot } from "@twotrack/core/places/spot";
import { type Access, wayAccess } from "@twotrack/core/routing/access";
import { isFord, wayClassOf } from "@twotrack/core/routing/ways";
import { lookUp } from "@twotrack/core/work/collections";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import type { Tone } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useOpenPlanner } from "../../hooks/useOpenPlanner";
import { useProfile } from "../../hooks/useProfile";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { PanelHeader } from "../map/Panel";
import { Button, type IconName, Notice, Stats } from "../ui";
import { spotRow } from "./spotWords";
import { closingTimes, wayStats } from "./wayFacts";

const ACCESS_BADGES: Record<Access, { icon: IconName; tone: Tone }> = {
  open: { icon: "checkmark-circle", tone: "success" },
  destination: { icon: "alert-circle", tone: "warning" },
  unknown: { icon: "help-circle", tone: "warning" },
  closed: { icon: "remove-circle", tone: "danger" },
};
/** OpenStreetMap's first classes are the IUCN's categories. */
const IUCN: Record<string, string> = { 1: "I", "1a": "Ia", "1b": "Ib", 2: "II", 3: "III", 4: "IV", 5: "V", 6: "VI" };

function reserveWords({ name, kind, protectClass }: ProtectedArea, t: TFunction): { title: string; text: string } {
  const category = lookUp(IUCN, protectClass ?? undefined);
  const rank = category
    ? t("map.reserve.iucn", { category })
    : protectClass
      ? t("map.reserve.class", { protectClass })
      : t("map.reserve.noClass");
  const what = t(`map.reserve.${kind}`);
  return name ? { title: name, text: `${what} · ${rank}` } : { title: what, text: rank };
}

function SpotDetails({ spot, children }: { spot: Spot; children: ReactNode }): ReactNode {
  const { finder, locator } = useServices();
  const words = useWords();
  const openPlanner = useOpenPlanner();
  const { fix } = useWatch(locator);
  const waypoints = (fix ? [fix, spot] : [spot]).map(barePlace);
  return (
    <>
      <PanelHeader {...spotRow(spot, fix && distanceM(fix, spot), words)} onClose={finder.dismiss} />
      {children}
      <Button
        large
        icon="navigate"
        label={words.t(fix ? "map.routeHere" : "map.routeFromHere")}
        onPress={() => openPlanner(waypoints)}
      />
    </>
  );
}

function WayDetails({ way, children }: { way: TappedWay; children: ReactNode }): ReactNode {
  const { finder } = useServices();
  const words = useWords();
  const { t } = words;
  const trip = useProfile();
  const access = wayAccess(way.tags, trip);
  const wayClass = wayClassOf(way.tags);
  const kind = t(`map.way.${wayClass === "track" || wayClass === "path" ? wayClass : "road"}`);
  const notes = [way.name && kind, way.steep && t("map.way.steep"), isFord(way.tags) && t("check.findings.ford")];
  const times = closingTimes(way, trip, words);
  return (
    <>
      <PanelHeader
        icon="trail-sign"
        title={way.name ?? kind}
        description={notes.filter(Boolean).join(" · ")}
        onClose={finder.dismiss}
      />
      <Stats stats={wayStats(way, trip, words)} />
      <Notice
        {...ACCESS_BADGES[access]}
        title={t(`map.way.access.${access}`)}
        text={[...times, t("map.way.signsDecide")].join("\n")}
      />
      {children}
    </>
  );
}

export function FindingPanel({ spot, way, reserve }: Finding): ReactNode {
  const { finder } = useServices();
  const { t } = useWords();
  const protection = reserve && reserveWords(reserve, t);
  const within = protection && <Notice icon="leaf" tone="success" {...protection} />;
  if (spot) return <SpotDetails spot={spot}>{within}</SpotDetails>;
  if (way) return <WayDetails way={way}>{within}</WayDetails>;
  return (
    protection && (
      <>
        <PanelHeader
          icon="leaf"
          tone="success"
          title={protection.title}
          description={protection.text}
          onClose={finder.dismiss}
        />
        <Notice icon="information-circle" text={t("map.reserve.hint")} />
      </>
    )
  );
}
