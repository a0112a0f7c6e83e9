import { unmappedM } from "@twotrack/core/guidance/coverage";
import { nextHazard, routeOf } from "@twotrack/core/guidance/journey";
import { isOffTrack } from "@twotrack/core/guidance/step";
import { memo, type ReactNode, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useDownloadCorridor } from "../../hooks/useDownloadCorridor";
import { useLowWindow } from "../../hooks/useLowWindow";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { Guidance } from "../../services/guide/guide";
import { HERE_M } from "../../services/guide/phrases";
import { Banner, Button, Card, Icon, type IconName, Label, layout, RoundButton } from "../ui";

/** Whoever has driven this far has seen the warning about the map. */
const MAP_WARNING_M = 1000;

function Advice({ icon, text, children }: { icon: IconName; text: string; children: ReactNode }): ReactNode {
  return (
    <Card floating role="status" style={[layout.row, styles.advice]}>
      <Icon name={icon} tone="warning" />
      <Label kind="strong" style={layout.fill}>
        {text}
      </Label>
      {children}
    </Card>
  );
}

type MapWarningProps = Pick<Guidance, "course" | "line"> & { crowdedOut: boolean };

const MapWarning = memo(function MapWarning({ course, line, crowdedOut }: MapWarningProps): ReactNode {
  const { areas, guide } = useServices();
  const { t } = useWords();
  const download = useDownloadCorridor();
  const [dismissed, setDismissed] = useState(false);
  const due = useWatch(guide, ({ tripM }) => tripM < MAP_WARNING_M) && !dismissed;
  const sheets = useWatch(areas, (state) => state.sheets);
  const metres = useMemo(() => (due ? unmappedM(line, sheets) : 0), [due, line, sheets]);
  if (!due && !dismissed) setDismissed(true);
  if (metres === 0 || crowdedOut) return null;
  return (
    <Advice icon="cloud-offline" text={t("guide.unmapped", { metres })}>
      <RoundButton
        kind="inset"
        icon="download-outline"
        tone="primary"
        label={t("guide.downloadMap")}
        onPress={() => download(course.name, course.geometry)}
      />
      <RoundButton kind="inset" icon="close" label={t("guide.dismiss")} onPress={() => setDismissed(true)} />
    </Advice>
  );
});

function HazardBanner({ guidance }: { guidance: Guidance }): ReactNode {
  const { t, format } = useWords();
  const hazard = nextHazard(guidance);
  if (!hazard) return null;
  const inM = hazard.fromM - guidance.state.progress.alongM;
  const what = t(`guide.hazards.${hazard.kind}`);
  return (
    <Banner
      icon={hazard.kind === "ford" ? "water" : "warning"}
      color={hazard.kind === "ford" || hazard.kind === "gate" ? SOLID.amber : SOLID.red}
      text={inM < HERE_M ? what : t("guide.spoken.hazard", { what, distance: format.distance(inM, 10) })}
    />
  );
}

/** What goes under the next step: the way to the route, the detour being driven, or what lies ahead. */
export function GuideAdvice({ guidance }: { guidance: Guidance }): ReactNode {
  const { guide } = useServices();
  const { t, format } = useWords();
  const routing = useWatch(guide, (status) => status.routing);
  const low = useLowWindow();
  const { state, detour } = guidance;
  const { course, line } = routeOf(guidance);
  if (state.arrived) return null;
  const away = state.joinedAtM === null ? state.offSince !== null : isOffTrack(state);
  const offer = state.joinedAtM === null || detour?.kind === "start" ? "start" : "back";
  return (
    <>
      {away && !routing && (
        <Button large icon="return-up-back" label={t(`guide.detours.${offer}`)} onPress={() => guide.detour(offer)} />
      )}
      {(routing || detour) && (
        <Advice
          icon={routing ? "hourglass" : "git-branch"}
          text={t(`guide.onDetour.${routing || !detour ? "routing" : detour.kind}`, {
            distance: format.distance(state.remainingM, 10),
          })}
        >
          <RoundButton kind="inset" icon="close" label={t("guide.dropDetour")} onPress={() => guide.dropDetour()} />
        </Advice>
      )}
      <MapWarning course={course} line={line} crowdedOut={low && Boolean(away || routing || detour)} />
      {!away && state.joinedAtM !== null && <HazardBanner guidance={guidance} />}
    </>
  );
}

const styles = StyleSheet.create({ advice: { gap: 8, paddingVertical: 8, paddingRight: 8 } });
