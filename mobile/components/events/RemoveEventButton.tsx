import { statusAt } from "@twotrack/core/scoring/timetable";
import type { ReactNode } from "react";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useNow } from "../../hooks/useNow";
import { useWords } from "../../hooks/useWords";
import type { ListedEvent } from "../../services/events/shelf";
import { RoundButton } from "../ui";

export function RemoveEventButton({ listed }: { listed: ListedEvent }): ReactNode {
  const { shelf, desk, sync } = useServices().events;
  const { t } = useWords();
  const ask = useAsk();
  const finished = statusAt(listed, useNow()) === "finished";
  const acts = {
    forget: () => shelf.forget(listed.id),
    erase: () => desk.removeEvent(listed.id),
    withdraw: () => sync.withdraw(listed),
  };
  const way = listed.gone || !listed.published ? "forget" : listed.organises ? "erase" : "withdraw";
  if (way === "withdraw" && finished) return null;
  const label = t(`events.remove.${way}`);
  const choices = [{ label, danger: true, act: acts[way] }];
  return (
    <RoundButton
      kind="glass"
      icon="trash-outline"
      label={label}
      onPress={() => ask.choice({ title: listed.name, body: t(`events.remove.${way}Hint`), choices })}
    />
  );
}
