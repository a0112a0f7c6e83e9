import type { ReactNode } from "react";
import { SOLID } from "../../constants/theme";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { Banner } from "../ui";

/** Shows while fixes stop with the screen. `body` says what that costs here. */
export function OnScreenOnlyBanner(question: { title: string; body: string }): ReactNode {
  const ask = useAsk();
  const onScreenOnly = useWatch(
    useServices().locator,
    ({ foreground, background }) => foreground === "granted" && background === "refused",
  );
  return (
    onScreenOnly && (
      <Banner icon="lock-closed" color={SOLID.amber} text={question.title} onPress={() => ask.forSettings(question)} />
    )
  );
}
