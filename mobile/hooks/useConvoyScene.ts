import { useIsFocused } from "@react-navigation/native";
import { isGrey, placeOf } from "@twotrack/core/convoy/presence";
import { useMemo } from "react";
import { joinedScenes, type MapMarker, type Scene } from "../components/map/scene";
import { SOLID } from "../constants/theme";
import { useServices } from "../contexts/ServicesContext";
import { isActive } from "../services/convoy/sos";
import { useRide, useWatchIfAny } from "./useRide";
import { useWatch } from "./useWatch";
import { useWords } from "./useWords";

const GREY = "#6B7280";

/** Adds the other vehicles, the calls for help and the leader's trail to what a screen shows. */
export function useConvoyScene(own: Scene = {}): Scene {
  const { t } = useWords();
  const ride = useRide();
  const shown = useIsFocused() ? ride : null;
  const roster = useWatchIfAny(shown?.roster);
  const points = useWatchIfAny(shown?.trail)?.points;
  const { alerts } = useWatch(useServices().sos);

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
      const look = { kind: "named", color, name: member.nickname, heading: grey ? null : member.lastHeading } as const;
      return [{ id: member.memberId, position, label: member.nickname, look }];
    });
    const calls = alerts.filter(isActive).flatMap(({ id, lat, lon, senderName }): MapMarker[] => {
      const position = placeOf(lat, lon);
      const look = { kind: "badge", color: SOLID.red, text: "!" } as const;
      return position ? [{ id, position, label: t("convoy.sos.from", { name: senderName }), look }] : [];
    });
    return [...vehicles, ...calls];
  }, [roster, ride, alerts, t]);
  return useMemo(
    () => joinedScenes({ lines }, { lines: own.lines, markers: own.markers }, { markers }),
    [lines, own.lines, own.markers, markers],
  );
}
