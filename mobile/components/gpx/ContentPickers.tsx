import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useAttempt } from "../../hooks/useAttempt";
import { useOpenPlanner } from "../../hooks/useOpenPlanner";
import { useShowSavedRoutes } from "../../hooks/useShowSavedRoutes";
import { useWords } from "../../hooks/useWords";
import type { GpxContents } from "../../services/gpx/importer";
import { Button, Failure, Notice } from "../ui";
import { TickList } from "./TickList";

const MOST_AT_ONCE = 100;

function TooMany(): ReactNode {
  const { t } = useWords();
  return <Notice icon="information-circle" tone="warning" text={t("gpx.tooMany", { most: MOST_AT_ONCE })} />;
}

export function LinePicker({ contents }: { contents: GpxContents }): ReactNode {
  const { importer } = useServices();
  const { t, format } = useWords();
  const navigation = useNavigation();
  const showSaved = useShowSavedRoutes();
  const { run, busy, problem } = useAttempt();
  return (
    <TickList
      hint={t("gpx.pickLines")}
      rows={contents.lines.map(({ kind, name, line, geometry: { length } }) => ({
        icon: kind === "track" ? "trail-sign" : "git-commit",
        title: name,
        description: [
          t(`gpx.kinds.${kind}`),
          format.distance(line.lengthM),
          t("gpx.points", { count: length, amount: format.number(length) }),
        ].join(" · "),
      }))}
      actions={(picked) =>
        picked.length > MOST_AT_ONCE ? (
          <TooMany />
        ) : (
          <>
            {problem && <Failure problem={problem} />}
            <Button
              icon="download-outline"
              label={t("gpx.importEach", { count: picked.length })}
              busy={busy}
              disabled={picked.length === 0}
              onPress={() => run(() => importer.saveEach(contents, picked).then(showSaved))}
            />
            <Button
              kind="quiet"
              icon="link"
              label={t("gpx.join.action")}
              disabled={busy || picked.length < 2}
              onPress={() => navigation.navigate("JoinTracks", { picked })}
            />
          </>
        )
      }
    />
  );
}

export function WaypointPicker({ contents: { waypoints } }: { contents: GpxContents }): ReactNode {
  const { t, format } = useWords();
  const openPlanner = useOpenPlanner();
  return (
    <TickList
      hint={t("gpx.pickWaypoints")}
      rows={waypoints.map((waypoint, index) => ({
        icon: "location",
        title: waypoint.name ?? t("guide.waypoint", { number: index + 1 }),
        description: format.coordinates(waypoint),
      }))}
      actions={(picked) =>
        picked.length > MOST_AT_ONCE ? (
          <TooMany />
        ) : (
          <Button
            icon="git-commit"
            label={t("gpx.routeThrough")}
            disabled={picked.length === 0}
            onPress={() => openPlanner(picked.map((index) => waypoints[index]))}
          />
        )
      }
    />
  );
}
