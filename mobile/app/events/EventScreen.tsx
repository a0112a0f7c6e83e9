import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { Event } from "@twotrack/core/contract/event";
import { statusAt } from "@twotrack/core/scoring/timetable";
import type { ReactNode } from "react";
import { CompetitorCard, MapOffer } from "../../components/events/CompetitorCard";
import { MODE_ICONS } from "../../components/events/icons";
import { OrganiserCard } from "../../components/events/OrganiserCard";
import { RemoveEventButton } from "../../components/events/RemoveEventButton";
import { WithEvent } from "../../components/events/WithEvent";
import { Button, Card, Notice, Page, Row } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useDocument } from "../../hooks/events/useDocument";
import { useFreshEvent } from "../../hooks/events/useFreshEvent";
import { useLeaveWhen } from "../../hooks/useLeaveWhen";
import { useNow } from "../../hooks/useNow";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { eventTimes } from "../../services/events/phrases";
import type { ListedEvent } from "../../services/events/shelf";

function Home({ event, listed }: { event: Event; listed: ListedEvent }): ReactNode {
  const { shelf } = useServices().events;
  const wording = useWords();
  const { t } = wording;
  const navigation = useNavigation();
  const { id, mode } = event;
  const own = useDocument(shelf.entries, id).value;
  const status = statusAt(event, useNow());
  useFreshEvent(id);
  return (
    <Page
      title={event.name}
      subtitle={`${t(`events.modes.${mode}`)} · ${t(`events.status.${status}`)}`}
      actions={<RemoveEventButton listed={listed} />}
    >
      {listed.gone && <Notice icon="cloud-offline" tone="warning" text={t("events.errors.gone")} />}
      {listed.changed && (
        <Notice icon="sync" text={t("events.changed")}>
          <Button label={t("common.close")} onPress={() => shelf.note(id, { changed: false })} />
        </Notice>
      )}
      {own && <CompetitorCard event={event} own={own} />}
      {own && <MapOffer event={event} />}
      <Card>
        <Row
          icon="podium"
          tone="warning"
          title={t(mode === "club" ? "events.board.clubTitle" : "events.board.title")}
          description={t(status === "finished" ? "events.board.results" : "events.board.soFar")}
          onPress={() => navigation.navigate("Leaderboard", { id })}
        />
        <Row
          icon={MODE_ICONS[mode]}
          tone="secondary"
          title={eventTimes(wording, event)}
          description={t(`events.modeHints.${mode}`)}
        />
      </Card>
      {listed.organises && <OrganiserCard event={event} competes={Boolean(listed.entryId)} />}
    </Page>
  );
}

export function EventScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const listed = useWatch(useServices().events.shelf, ({ events }) => events?.find(({ id }) => id === params.id));
  useLeaveWhen(!listed);
  return <WithEvent {...params}>{(event) => listed && <Home event={event} listed={listed} />}</WithEvent>;
}
