import { useNavigation } from "@react-navigation/native";
import type { Event } from "@twotrack/core/contract/event";
import { statusAt } from "@twotrack/core/scoring/timetable";
import type { ReactNode } from "react";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDocument } from "../../hooks/events/useDocument";
import { useNow } from "../../hooks/useNow";
import { useWords } from "../../hooks/useWords";
import { lacksSlip } from "../../services/events/desk";
import { Button, Card, Label, Row, toast } from "../ui";

export function OrganiserCard({ event, competes }: { event: Event; competes: boolean }): ReactNode {
  const { desk, shelf, sync } = useServices().events;
  const { t } = useWords();
  const { navigate } = useNavigation();
  const ask = useAsk();
  const { id, code } = event;
  const cards = useDocument(shelf.ledgers, id).value?.cards ?? [];
  const draft = useDocument(shelf.drafts, id).value;
  const status = statusAt(event, useNow());

  function askRescore(): void {
    async function act(): Promise<void> {
      toast(t("events.rescore.done", await desk.rescore(id)));
      if (competes) await sync.refresh(id);
    }
    ask.choice({
      title: t("events.rescore.question"),
      body: t("events.rescore.explained"),
      choices: [{ label: t("events.rescore.title"), act }],
    });
  }

  function askFinish(): void {
    const choices = [{ label: t("events.home.finish"), danger: true, act: () => desk.finish(id) }];
    ask.choice({ title: t("events.home.finishQuestion"), body: t("events.home.finishHint"), choices });
  }

  return (
    <Card>
      <Label kind="heading" role="heading">
        {t("events.home.organiser")}
      </Label>
      <Row
        icon="share-social"
        title={t("events.invite.title")}
        description={t("events.invite.withCode", { code })}
        onPress={() => navigate("EventInvite", { id })}
      />
      <Row
        icon="create"
        tone={draft ? "warning" : "primary"}
        title={t("events.home.edit")}
        description={draft && t("events.home.unpublished")}
        onPress={() => navigate("EventEditor", { id })}
      />
      <Row
        icon="people"
        title={t("events.entries.title")}
        description={t("events.entries.count", { count: cards.length })}
        onPress={() => navigate("EventEntries", { id })}
      />
      <Row
        icon="scan"
        tone="secondary"
        title={t("events.desk.title")}
        description={t("events.desk.missing", { count: cards.filter(lacksSlip).length })}
        onPress={() => navigate("SlipDesk", { id })}
      />
      <Row
        icon="refresh"
        tone="secondary"
        title={t("events.rescore.title")}
        description={t("events.rescore.hint")}
        onPress={askRescore}
      />
      {!competes && status !== "finished" && (
        <Row
          icon="ticket"
          tone="success"
          title={t("events.home.takePart")}
          onPress={() => navigate("EventJoin", { code })}
        />
      )}
      {status === "running" && <Button icon="flag" label={t("events.home.finish")} onPress={askFinish} />}
    </Card>
  );
}
