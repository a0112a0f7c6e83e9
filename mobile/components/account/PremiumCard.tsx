import { isOnTrial, premiumDaysLeft, TRIAL_DAYS } from "@twotrack/core/premium/limits";
import { type ReactNode, useContext } from "react";
import { GateContext } from "../../contexts/GateContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button, Card, ProgressBar, Row } from "../ui";

export function PremiumCard(): ReactNode {
  const { account, device } = useServices();
  const { t, format } = useWords();
  const open = useContext(GateContext);
  const { user, isPremium } = useWatch(account);
  const date = user?.premiumUntil ? format.date(user.premiumUntil) : "";
  if (!isPremium)
    return (
      <Card>
        <Row
          icon="sparkles"
          tone="muted"
          title={t("premium.free")}
          description={date ? t("premium.ended", { date }) : t("premium.freeHint")}
        />
        <Button kind="quiet" label={t("premium.see")} onPress={() => open({ needs: "premium" })} />
      </Card>
    );

  const count = premiumDaysLeft(user, device.clock.now());
  const left = t("premium.daysLeft", { count });
  const onTrial = isOnTrial(user);
  return (
    <Card>
      <Row
        icon="sparkles"
        tone="secondary"
        title={t(onTrial ? "premium.trial" : "premium.title")}
        description={`${left} · ${t("premium.until", { date })}`}
      />
      {onTrial && <ProgressBar label={left} share={Math.min(1, count / TRIAL_DAYS)} />}
    </Card>
  );
}
