import { SUPPLY_REACH_M } from "@twotrack/core/routing/wayside";
import { Fragment, type ReactNode } from "react";
import { useWords } from "../../hooks/useWords";
import { usePanel } from "../map/Panel";
import { Label, Row } from "../ui";
import { FirstFew } from "../ui/FirstFew";
import { TripButton } from "../vehicles/TripButton";
import type { EntryRef } from "./checkScene";
import { type Entry, type Group, GROUPS } from "./entries";

/** That there is none of these is news too. */
const SUPPLIES: Group[] = ["fuel", "water", "camping"];

export function EntryGroups({
  entries,
  onPick,
}: {
  entries: Record<Group, Entry[]>;
  onPick: (ref: EntryRef) => void;
}): ReactNode {
  const { t } = useWords();
  const { close } = usePanel();
  function pick(ref: EntryRef): void {
    close();
    onPick(ref);
  }
  return (
    <>
      <TripButton />
      {GROUPS.filter((group) => entries[group].length > 0 || SUPPLIES.includes(group)).map((group) => (
        <Fragment key={group}>
          <Label kind="heading" role="heading">
            {t(`check.groups.${group}`)}
          </Label>
          <FirstFew
            count={SUPPLIES.includes(group) ? 3 : 8}
            items={entries[group]}
            show={(entry, index) => <Row key={index} {...entry} onPress={() => pick({ group, index })} />}
          />
          {entries[group].length === 0 && <Label tone="muted">{t("check.noneNear", { metres: SUPPLY_REACH_M })}</Label>}
        </Fragment>
      ))}
      <Label kind="small" tone="muted">
        {t("planner.lawDecides")}
      </Label>
    </>
  );
}
