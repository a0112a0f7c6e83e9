import { type Limit, LIMITS, TRIAL_DAYS } from "@twotrack/core/premium/limits";
import { type ReactNode, useCallback, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import type { Gate } from "../../contexts/GateContext";
import { useServices } from "../../contexts/ServicesContext";
import { useAttempt } from "../../hooks/useAttempt";
import { useLoaded } from "../../hooks/useLoaded";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button, Failure, IconBadge, type IconName, Label, layout, Notice, toast } from "../ui";
import { Columns } from "../ui/Columns";
import { Sheet } from "./Sheet";
import { SignInForm } from "./SignInForm";

type Deal = () => Promise<void>;

const ICONS: Record<Limit, IconName> = {
  customAreas: "map",
  countryPacks: "earth",
  activeConvoys: "people",
  publishedEvents: "flag",
  cloudRoutes: "cloud",
};

function Benefits({ wanted }: { wanted?: Limit }): ReactNode {
  const { t } = useWords();
  return LIMITS.map((limit) => (
    <View key={limit} style={layout.row}>
      <IconBadge name={ICONS[limit]} size={36} tone={limit === wanted ? "secondary" : "primary"} />
      <Label kind={limit === wanted ? "strong" : "body"} style={layout.fill}>
        {t(`premium.benefits.${limit}`)}
      </Label>
    </View>
  ));
}

function Offer({ busy, onChoose }: { busy: boolean; onChoose: (deal: Deal) => unknown }): ReactNode {
  const { account, purchases } = useServices();
  const { t } = useWords();
  const product = useWatch(account, ({ user }) => (user?.trialStartedAt ? "premium" : "trial"));
  const { value: price } = useLoaded(useCallback(() => purchases.yearlyPrice(), [purchases]));
  return (
    <>
      <Button
        icon="sparkles"
        label={t(`premium.buy.${product}`, { days: TRIAL_DAYS })}
        busy={busy}
        onPress={() => onChoose(() => purchases.buy(product))}
      />
      {price ? (
        <Label kind="small" tone="muted" centred>
          {t(`premium.terms.${product}`, { price })}
        </Label>
      ) : null}
      <Button kind="quiet" label={t("premium.restore")} onPress={() => onChoose(() => purchases.restore())} />
    </>
  );
}

/** The one sheet for every limit. A guest signs in inside it. */
export function PremiumSheet({
  limit,
  extra,
  resume,
  onLeave,
}: Gate & { onLeave: (next?: () => unknown) => void }): ReactNode {
  const { account, device } = useServices();
  const { t } = useWords();
  const { run, busy, problem } = useAttempt();
  const [afterSignIn, setAfterSignIn] = useState<Deal | null>(null);
  // Bought here, found on signing in, or approved late by the store. What the phone knew before was not enough.
  const [refusedUntil] = useState(account.state.user?.premiumUntil);
  const taken = useWatch(account, ({ isPremium, user }) => isPremium && user?.premiumUntil !== refusedUntil);
  async function take(deal: Deal): Promise<void> {
    setAfterSignIn(() => (account.isSignedIn ? null : deal));
    if (account.isSignedIn) await run(deal);
  }
  const goOn = useEffectEvent(() => {
    toast(t("premium.active"));
    onLeave(resume);
  });
  useEffect(() => void (taken && goOn()), [taken]);
  return (
    <Sheet
      title={t("premium.title")}
      subtitle={t(limit ? `premium.errors.${limit}` : "premium.subtitle")}
      onClose={() => onLeave()}
    >
      {afterSignIn ? (
        <>
          <Label>{t("premium.signInFirst")}</Label>
          {/* The account may turn out to have Premium already. */}
          <SignInForm onSignedIn={() => void take(async () => (account.isPremium ? undefined : afterSignIn()))} />
        </>
      ) : (
        <Columns first={<Benefits wanted={limit} />}>
          {problem && <Failure problem={problem} />}
          {device.billing ? (
            <Offer busy={busy} onChoose={take} />
          ) : (
            <Notice icon="information-circle" text={t("premium.errors.unavailable")} />
          )}
          {extra && <Button kind="quiet" label={extra.label} onPress={() => onLeave(extra.act)} />}
        </Columns>
      )}
    </Sheet>
  );
}
