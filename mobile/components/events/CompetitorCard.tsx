import { useNavigation } from "@react-navigation/native";
import { closingTime, startSlot, statusAt } from "@twotrack/core/scoring/timetable";
import { lightFormat } from "date-fns/lightFormat";
import { type ReactNode, useMemo } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useOwnScore } from "../../hooks/events/useOwnScore";
import { useDownloadCorridor } from "../../hooks/useDownloadCorridor";
import { useNow } from "../../hooks/useNow";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { coursePath, hasCourseMap } from "../../services/events/courseMap";
import { entryLine } from "../../services/events/phrases";
import { Button, Card, Notice, Row, Stats } from "../ui";
import type { Competing } from "./WithEvent";

export function MapOffer({ event }: Pick<Competing, "event">): ReactNode {
  const { t } = useWords();
  const download = useDownloadCorridor();
  const sheets = useWatch(useServices().areas, (state) => state.sheets);
  const hasMap = useMemo(() => hasCourseMap(event, sheets), [event, sheets]);
  if (statusAt(event, useNow()) === "finished" || hasMap) return null;
  return (
    <Notice icon="map" tone="warning" text={t("events.home.mapHint")}>
      <Button
        icon="download"
        label={t("events.home.downloadMap")}
        onPress={() => download(event.name, coursePath(event), { freeUntil: closingTime(event) })}
      />
    </Notice>
  );
}

export function CompetitorCard({ event, own }: Competing): ReactNode {
  const { events, locator } = useServices();
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { id } = event;
  const { entry } = own.card;
  const { points, passed } = useOwnScore(event, own);
  const status = statusAt(event, useNow());
  const driving = useWatch(events.run, ({ run }) => run?.event.id === id);

  async function start(): Promise<void> {
    await locator.askBeforeDriving();
    await events.run.start(id);
    navigation.navigate("EventDrive");
  }

  const startWords = driving
    ? "resume"
    : status === "published"
      ? "notYet"
      : own.finishedAt === null
        ? "start"
        : "goOn";
  return (
    <Card>
      <Row icon="person" title={entry.driverName} description={entryLine(event, entry)} />
      <Stats
        stats={[
          {
            icon: "time",
            label: t("events.home.slot"),
            value: lightFormat(startSlot(event, entry), event.startIntervalS % 60 ? "HH:mm:ss" : "HH:mm"),
          },
          { icon: "star", tone: "warning", label: t("events.columns.points"), value: format.number(points) },
          {
            icon: "flag",
            tone: "success",
            label: t("events.home.passed"),
            value: `${passed}/${event.checkpoints.length}`,
          },
        ]}
      />
      {status !== "finished" && (
        <Button
          large
          icon="play"
          kind={startWords === "goOn" ? "quiet" : "brand"}
          label={t(`events.home.${startWords}`)}
          disabled={startWords === "notYet"}
          onPress={start}
        />
      )}
      {own.finishedAt !== null && (
        <Row
          icon="qr-code"
          tone="secondary"
          title={t("events.slip.title")}
          description={t("events.slip.offer")}
          onPress={() => navigation.navigate("TimeSlip", { id })}
        />
      )}
      <Row
        icon="list"
        title={t("events.log.title")}
        description={
          own.unsent.length > 0 ? t("events.log.waiting", { count: own.unsent.length }) : t("events.log.allSent")
        }
        onPress={() => navigation.navigate("ScoreLog", { id })}
      />
    </Card>
  );
}
