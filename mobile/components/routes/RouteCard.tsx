import { useNavigation } from "@react-navigation/native";
import type { RouteSummary } from "@twotrack/core/contract/route";
import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { SyncBadge } from "../cloud/SyncBadge";
import { Card, RoundButton, Row } from "../ui";
import { RouteActions } from "./RouteActions";

interface RouteCardProps {
  route: RouteSummary;
  unfolded: boolean;
  onFold: (unfolded: boolean) => void;
}

export function RouteCard({ route, unfolded, onFold }: RouteCardProps): ReactNode {
  const { id, name, distanceM, ascentM, updatedAt, source } = route;
  const { t, format } = useWords();
  const navigation = useNavigation();
  const shown = useWatch(useServices().shownRoutes, ({ ids }) => ids.includes(id));
  const figures = `${format.distance(distanceM)} · ↑\u00A0${format.height(ascentM)}`;
  const notes = [format.date(updatedAt), shown && t("route.onMap")].filter(Boolean).join(" · ");
  return (
    <Card>
      <Row
        icon={source === "gpx" ? "document-text" : "trail-sign"}
        tone="secondary"
        title={name}
        description={`${figures}\n${notes}`}
        onPress={() => navigation.navigate("Route", { id })}
        button={
          <RoundButton
            kind="inset"
            icon={unfolded ? "chevron-up" : "ellipsis-horizontal"}
            label={t("route.actions", { name })}
            aria-expanded={unfolded}
            onPress={() => onFold(!unfolded)}
          />
        }
      />
      {unfolded ? <RouteActions route={route} onDone={() => onFold(false)} /> : <SyncBadge route={route} />}
    </Card>
  );
}
