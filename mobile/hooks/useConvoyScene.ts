import { isGrey, placeOf } from "@twotrack/core/convoy/presence";
import { useMemo } from "react";
import type { LiveScene, MapMarker } from "../components/map/scene";
import { SOLID } from "../constants/theme";
import { useServices } from "../contexts/ServicesContext";
import { isActive } from "../services/convoy/sos";
import { useRide } from "./useRide";
import { useWatchIfAny } from "./useWatch";
import { useWords } from "./useWords";

const GREY = "#6B7280";

/** The other vehicles, the calls for help and the leader's trail. */
export function useConvoyScene(wanted: boolean): LiveScene {
  const { t } = useWords();
  const ride = useRide();
  const shown = wanted ? ride : null;
  const roster = useWatchIfAny(shown?.roster);
  const points = useWatchIfAny(shown?.trail)?.points;
  const { sos } = useServices();
  const alerts = useWatchIfAny(wanted ? sos : undefined)?.alerts;

  const lines = useMemo(
    () => (points && points.length > 1 ? [{ id: "trail", points, color: SOLID.amber, width: 4 }] : []),
    [points],
  );
  const markers = useMemo(() => {
    const vehicles = (roster?.members ?? []).flatMap((member): MapMarker[] => {
      const position = placeOf(member.lastLat, member.lastLon);
      if (!position || member.memberId === ride?.seat.memberId) return [];
      const grey = isGrey(member, roster?.now ?? 0);
      const color = grey ? GREY : member.role === "leader" ? SOLID.amber : SOLID.green;
      const { memberId: id, nickname: name, lastHeading: heading } = member;
      const named: MapMarker = { id, position, label: name, look: { kind: "named", color, name } };
      if (grey || heading === null) return [named];
      // Apart from the name, so that all vehicles share the pictures of their headings.
      return [{ id: `${id}-heading`, position, label: "", look: { kind: "pointer", color, heading } }, named];
    });
    const calls = (alerts ?? []).filter(isActive).flatMap(({ id, lat, lon, senderName }): MapMarker[] => {
      const position = placeOf(lat, lon);
      const look = { kind: "badge", color: SOLID.red, text: "!" } as const;
      return position ? [{ id, position, label: t("convoy.sos.from", { name: senderName }), look }] : [];
    });
    return [...vehicles, ...calls];
  }, [roster, ride, alerts, t]);
  return { lines, markers };
}
