import type { StaticScreenProps } from "@react-navigation/native";
import type { Event } from "@twotrack/core/contract/event";
import type { Standing } from "@twotrack/core/contract/score";
import { CourseParts } from "@twotrack/core/scoring/courseIndex";
import { type ReactNode, useMemo, useState } from "react";
import { CategoryChips } from "../../components/events/CategoryChips";
import { StandingRow } from "../../components/events/StandingRow";
import { WithEvent } from "../../components/events/WithEvent";
import { EmptyState, Label, List, Loading, Page, RoundButton } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useStandings } from "../../hooks/events/useStandings";
import { useNow } from "../../hooks/useNow";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { ageText } from "../../services/base/age";
import { lastSync } from "../../services/events/phrases";
import { shareResults } from "../../services/events/results";

const ALL = "all";

function Standings({ event }: { event: Event }): ReactNode {
  const services = useServices();
  const wording = useWords();
  const { t } = wording;
  const now = useNow();
  const { board, source } = useStandings(event);
  const { online } = useWatch(services.connection);
  const listed = useWatch(services.events.shelf, ({ events }) => events?.find(({ id }) => id === event.id));
  const [categoryId, setCategoryId] = useState(ALL);
  const parts = useMemo(() => new CourseParts(event), [event]);

  function notesOn(standing: Standing): string[] {
    const places = standing.visited.flatMap((index) => parts.nameOf(event.targets[index]) ?? []).join(" → ");
    const passed = t("events.board.checkpoints", { count: standing.checkpoints });
    const entry = `#${standing.number} · ${standing.vehicleLabel} · ${passed}`;
    return [entry, places, lastSync(wording, standing, now)].filter(Boolean);
  }

  const categories = [{ id: ALL, name: t("events.board.all") }, ...event.categories];
  const shown = board?.standings.filter((standing) => categoryId === ALL || standing.categoryId === categoryId) ?? [];
  const mixed = categoryId === ALL && event.categories.length > 1;
  const waiting = online ? (
    <Loading />
  ) : (
    <EmptyState icon="cloud-offline" title={t("common.noSignal")} hint={t("events.board.offlineHint")} />
  );
  return (
    <Page
      list
      title={t(event.mode === "club" ? "events.board.clubTitle" : "events.board.title")}
      subtitle={board ? t(`events.board.${source}`, { ago: ageText(wording, now - board.receivedAt) }) : event.name}
      actions={
        board &&
        listed?.organises && (
          <RoundButton
            kind="glass"
            icon="share-outline"
            label={t("events.board.export")}
            onPress={() => shareResults(services, event, board)}
          />
        )
      }
    >
      <List
        items={shown}
        keyOf={({ id }) => id}
        show={(standing, index) => (
          <>
            {mixed && standing.categoryId !== shown[index - 1]?.categoryId && (
              <Label kind="heading" role="heading">
                {categories.find(({ id }) => id === standing.categoryId)?.name}
              </Label>
            )}
            <StandingRow standing={standing} notes={notesOn(standing)} isOwn={standing.id === listed?.entryId} />
          </>
        )}
        above={
          event.categories.length > 1 && (
            <CategoryChips oneRow categories={categories} value={categoryId} onChange={setCategoryId} />
          )
        }
        empty={
          board ? (
            <EmptyState
              icon="podium"
              title={t("events.entries.empty")}
              hint={t("events.entries.emptyHint", { code: event.code })}
            />
          ) : (
            waiting
          )
        }
      />
    </Page>
  );
}

export function LeaderboardScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <WithEvent {...route.params}>{(event) => <Standings event={event} />}</WithEvent>;
}
