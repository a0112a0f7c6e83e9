import { spacedCode } from "@twotrack/core/convoy/invite";
import type { ReactNode } from "react";
import { SOLID } from "../../constants/theme";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Banner } from "../ui";

/** For a driver who is still with one convoy, and has asked to join another with no signal. */
export function QueuedJoinBanner(): ReactNode {
  const { convoys } = useServices();
  const { t } = useWords();
  const ask = useAsk();
  const code = useWatch(convoys, ({ queued }) => queued?.code);
  if (!code) return null;
  const explain = (): void =>
    ask.choice({
      title: t("convoy.queued"),
      body: t("convoy.queuedHint", { code: spacedCode(code) }),
      choices: [{ label: t("convoy.stay"), act: () => convoys.dismiss("queued") }],
    });
  return <Banner icon="time" color={SOLID.amber} text={t("convoy.switchQueued")} onPress={explain} />;
}
