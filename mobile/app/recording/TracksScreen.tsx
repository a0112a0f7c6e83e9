import { useNavigation } from "@react-navigation/native";
import { stopwatch } from "@twotrack/core/recording/figures";
import { type ReactNode, useCallback } from "react";
import { Button, Card, EmptyState, List, Page, Pending, Row } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useLoaded } from "../../hooks/useLoaded";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

export function TracksScreen(): ReactNode {
  const { tracks: library, recorder } = useServices();
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { problem, retry } = useLoaded(useCallback(() => library.list(), [library]));
  const { tracks } = useWatch(library);
  const idle = useWatch(recorder, ({ status }) => status === "idle");
  return (
    <Page list title={t("tracks.title")} subtitle={t("tracks.subtitle")}>
      <List
        items={tracks ?? []}
        keyOf={({ id }) => id}
        show={({ id, name, distanceM, durationS, startedAt }) => (
          <Card>
            <Row
              icon="analytics"
              tone="danger"
              title={name}
              description={[format.distance(distanceM), stopwatch(durationS), format.date(startedAt)].join(" · ")}
              onPress={() => navigation.navigate("Track", { id })}
            />
          </Card>
        )}
        above={
          <Button
            icon="radio-button-on"
            label={t(idle ? "tracks.record" : "tracks.toRecording")}
            onPress={() => navigation.navigate("Recording", undefined, { pop: true })}
          />
        }
        empty={
          tracks ? (
            <EmptyState icon="analytics" title={t("tracks.empty")} hint={t("tracks.emptyHint")} />
          ) : (
            <Pending problem={problem} retry={retry} />
          )
        }
      />
    </Page>
  );
}
