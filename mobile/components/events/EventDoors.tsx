import { useNavigation } from "@react-navigation/native";
import { AppError } from "@twotrack/core/contract/error";
import { codePartOf } from "@twotrack/core/contract/links";
import { eventCodeIn } from "@twotrack/core/scoring/links";
import { type ReactNode, useEffect } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { EventShelf } from "../../services/events/shelf";
import { Button } from "../ui";

async function enteredWith(shelf: EventShelf, code: string): Promise<string | undefined> {
  for (const { id, entryId, gone } of await shelf.list())
    if (entryId && !gone && (await shelf.published.find(id).catch(() => null))?.code === code) return id;
  return undefined;
}

/** Opens a tapped link's event or its registration, and the competitor's view after a restart in the middle of a run. */
export function EventOpener(): ReactNode {
  const { device, events, faults } = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    async function open(link: string | null): Promise<void> {
      if (!link || codePartOf(link, "event") === undefined) return;
      const code = eventCodeIn(link);
      if (!code) throw new AppError("common.damagedLink");
      const id = await enteredWith(events.shelf, code);
      if (id) navigation.navigate("Event", { id }, { pop: true });
      else navigation.navigate("EventJoin", { code });
    }
    device.links
      .first()
      .then((link) => {
        if (events.run.state.run) navigation.navigate("EventDrive");
        return open(link);
      })
      .catch(faults.report);
    return device.links.watch((link) => void open(link).catch(faults.report));
  }, [device, events, faults, navigation]);
  return null;
}

export function ResumeEvent(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const driving = useWatch(useServices().events.run, ({ run }) => run !== null);
  return (
    driving && (
      <Button large icon="flag" label={t("events.home.resume")} onPress={() => navigation.navigate("EventDrive")} />
    )
  );
}
