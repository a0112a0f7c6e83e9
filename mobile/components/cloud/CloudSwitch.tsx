import type { RouteSummary } from "@twotrack/core/contract/route";
import type { ReactNode } from "react";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { usePremiumGate } from "../../hooks/usePremiumGate";
import { useSignInGate } from "../../hooks/useSignInGate";
import { useSyncState } from "../../hooks/useSyncState";
import { useWords } from "../../hooks/useWords";
import { Failure, Row, toast, ToggleRow } from "../ui";

export function CloudSwitch({ route }: { route: RouteSummary }): ReactNode {
  const { cloudRoutes } = useServices();
  const { t } = useWords();
  const ask = useAsk();
  const withPremium = usePremiumGate();
  const withAccount = useSignInGate();
  const { state, text, ...look } = useSyncState(route);
  const row = { ...look, title: t("cloud.keep"), description: text };
  const refusal = state === "refused" && cloudRoutes.refusalOf(route);
  const enable = (): Promise<void> => withPremium(() => cloudRoutes.enable(route.id));
  const copy = (): Promise<void> =>
    withPremium(() => cloudRoutes.enable(route.id).then(() => toast(t("cloud.copied"))));
  function askToDisable(): void {
    const choices = [{ label: t("cloud.withdraw"), danger: true, act: () => cloudRoutes.disable(route.id) }];
    ask.choice({ title: t("cloud.withdrawQuestion"), body: t("cloud.withdrawHint"), choices });
  }

  if (state === "signedOut") return <Row {...row} onPress={() => withAccount()} />;
  if (state === "otherAccount") return <Row {...row} title={t("cloud.copy")} onPress={copy} />;
  return (
    <>
      <ToggleRow {...row} value={route.cloud} onChange={route.cloud ? askToDisable : enable} />
      {refusal && <Failure problem={refusal} retry={enable} />}
    </>
  );
}
