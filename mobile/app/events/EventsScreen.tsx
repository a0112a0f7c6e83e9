import { useNavigation } from "@react-navigation/native";
import { statusAt } from "@twotrack/core/scoring/timetable";
import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";
import { type ReactNode, useCallback, useState } from "react";
import { DetailsDialog } from "../../components/events/editor/DetailsDialog";
import { ResumeEvent } from "../../components/events/EventDoors";
import { MODE_ICONS } from "../../components/events/icons";
import { Card, EmptyState, List, Page, Pending, Row } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useFreshEvent } from "../../hooks/events/useFreshEvent";
import { useLoaded } from "../../hooks/useLoaded";
import { useNow } from "../../hooks/useNow";
import { useSignInGate } from "../../hooks/useSignInGate";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { eventTimes } from "../../services/events/phrases";
import type { ListedEvent } from "../../services/events/shelf";

function EventRow({ event, now }: { event: ListedEvent; now: number }): ReactNode {
  const wording = useWords();
  const { t } = wording;
  const navigation = useNavigation();
  const status = event.published ? statusAt(event, now) : "draft";
  return (
    <Card>
      <Row
        icon={MODE_ICONS[event.mode]}
        tone={({ draft: "warning", published: "primary", running: "success", finished: "muted" } as const)[status]}
        title={event.name}
        description={`${t(`events.modes.${event.mode}`)} · ${t(`events.status.${status}`)}\n${eventTimes(wording, event)}`}
        onPress={() => navigation.navigate(event.published ? "Event" : "EventEditor", { id: event.id })}
      />
    </Card>
  );
}

export function EventsScreen(): ReactNode {
  const { shelf, drafts } = useServices().events;
  const { t } = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const { events } = useWatch(shelf);
  const { problem, retry } = useLoaded(useCallback(() => shelf.list(), [shelf]));
  const firstIsAhead =
    useWatch(useServices().account, ({ user, isPremium }) => !isPremium && !user?.eventsCreated) &&
    !events?.some(({ organises, published }) => organises && published);
  const whenSignedIn = useSignInGate();
  // Of the event being created. It must not move on with the clock while its form is open.
  const [startsAt, setStartsAt] = useState<number | null>(null);
  useFreshEvent();

  const actions = (
    <>
      <ResumeEvent />
      <Card>
        <Row
          icon="ticket"
          title={t("events.join.title")}
          description={t("events.join.hint")}
          onPress={() => navigation.navigate("EventJoin", {})}
        />
        <Row
          icon="add"
          tone="secondary"
          title={t("events.create")}
          description={t(firstIsAhead ? "events.createHint" : "events.createAnother")}
          onPress={() => whenSignedIn(() => setStartsAt(startOfHour(now).getTime()))}
        />
      </Card>
    </>
  );
  return (
    <Page list title={t("events.title")} subtitle={t("events.subtitle")}>
      <List
        items={events ?? []}
        keyOf={({ id }) => id}
        show={(event) => <EventRow event={event} now={now} />}
        above={actions}
        empty={
          events ? (
            <EmptyState icon="trophy" title={t("events.empty")} hint={t("events.emptyHint")} />
          ) : (
            <Pending problem={problem} retry={retry} />
          )
        }
      />
      {startsAt !== null && (
        <DetailsDialog
          title={t("events.create")}
          details={{ name: "", mode: "club", startsAt, endsAt: addHours(startsAt, 8).getTime(), startIntervalS: 60 }}
          act={async (details) => navigation.navigate("EventEditor", { id: await drafts.create(details) })}
          onClose={() => setStartsAt(null)}
        />
      )}
    </Page>
  );
}
