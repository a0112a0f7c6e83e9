import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactNode } from "react";
import { DriverCard } from "../../components/convoy/DriverCard";
import { Button, Failure, Page } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useAskBeforeLeaving } from "../../hooks/useAskBeforeLeaving";
import { useAttempt } from "../../hooks/useAttempt";
import { useDriverInputs } from "../../hooks/useDriverInputs";
import { useForm } from "../../hooks/useForm";
import { useInputs } from "../../hooks/useInputs";
import { usePremiumGate } from "../../hooks/usePremiumGate";
import { useWords } from "../../hooks/useWords";

export function NewConvoyScreen(): ReactNode {
  const { convoys } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const withinLimits = usePremiumGate();
  const form = useForm({ name: useInputs().name("", t("convoy.name")), ...useDriverInputs() });
  const { run, busy, problem } = useAttempt();
  useAskBeforeLeaving(form.changed);

  async function create(): Promise<void> {
    const typed = form.values();
    if (!typed) return;
    const { name, ...driver } = typed;
    await convoys.askPermissions();
    await convoys.create(name, driver);
    navigation.dispatch(StackActions.replace("ConvoyInvite"));
  }

  return (
    <Page title={t("convoy.create")}>
      <DriverCard {...form.fields}>{form.fields.name}</DriverCard>
      {problem && <Failure problem={problem} />}
      <Button
        large
        icon="flag"
        label={t("convoy.createAction")}
        busy={busy}
        onPress={() => run(() => withinLimits(create))}
      />
    </Page>
  );
}
