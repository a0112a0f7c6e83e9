import { StackActions, useNavigation } from "@react-navigation/native";
import type { EventPlan } from "@twotrack/core/contract/event";
import { flawsOf } from "@twotrack/core/scoring/checks";
import { type ReactNode, useState } from "react";
import { useAsk } from "../../../contexts/AskContext";
import { useServices } from "../../../contexts/ServicesContext";
import { usePremiumGate } from "../../../hooks/usePremiumGate";
import { useSignInGate } from "../../../hooks/useSignInGate";
import { useWatch } from "../../../hooks/useWatch";
import { useWords } from "../../../hooks/useWords";
import { Button, layout, toast } from "../../ui";

const FLAWS_SHOWN = 8;

export function PublishButton({ id, plan }: { id: string; plan: EventPlan }): ReactNode {
  const {
    events: { drafts, shelf },
    device,
  } = useServices();
  const { t, explain } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const [whenSignedIn, withinLimit] = [useSignInGate(), usePremiumGate()];
  const unpublished = useWatch(shelf.drafts, ({ open }) => Boolean(open[id]));
  const [busy, setBusy] = useState(false);

  async function publish(): Promise<void> {
    const isNew = !(await shelf.published.find(id));
    setBusy(true);
    await drafts.publish(id).finally(() => setBusy(false));
    navigation.dispatch(StackActions.popTo("Event", { id }));
    if (isNew) navigation.navigate("EventInvite", { id });
    else toast(t("events.editor.changesPublished"));
  }

  async function check(): Promise<void> {
    const flaws = flawsOf(plan).slice(0, FLAWS_SHOWN);
    // A draft starts with the times of the day on which it was begun, and publishing spends the free event.
    if (plan.endsAt <= device.clock.now() && !(await shelf.published.find(id)))
      flaws.push({ code: "events.endPassed", params: {} });
    if (flaws.length === 0) return whenSignedIn(() => withinLimit(publish));
    return ask.choice({ title: t("events.editor.flawed"), body: flaws.map(explain).join("\n\n"), choices: [] });
  }

  return (
    <Button
      label={t("events.editor.publish")}
      style={layout.fill}
      busy={busy}
      disabled={!unpublished}
      onPress={check}
    />
  );
}
