import { StackActions, useNavigation } from "@react-navigation/native";
import { MAX_NAME_LENGTH, nameSchema } from "@twotrack/core/contract/basics";
import { type ReactNode, useState } from "react";
import { DriverFields } from "../../components/convoy/DriverFields";
import { Button, Card, Failure, Field, Page } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useAttempt } from "../../hooks/useAttempt";
import { useDriverForm } from "../../hooks/useDriverForm";
import { usePremiumGate } from "../../hooks/usePremiumGate";
import { useWords } from "../../hooks/useWords";

export function NewConvoyScreen(): ReactNode {
  const { convoys } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const withinLimits = usePremiumGate();
  const form = useDriverForm();
  const { run, busy, problem } = useAttempt();
  const [typed, setTyped] = useState("");
  const name = nameSchema.safeParse(typed).data;

  async function create(): Promise<void> {
    const driver = form.submit();
    if (!driver || !name) return;
    await convoys.askPermissions();
    await convoys.create(name, driver);
    navigation.dispatch(StackActions.replace("ConvoyInvite"));
  }

  return (
    <Page title={t("convoy.create")}>
      <Card>
        <Field
          label={t("convoy.name")}
          value={typed}
          maxLength={MAX_NAME_LENGTH}
          error={form.submitted && !name ? t("common.nameNeeded") : undefined}
          onChangeText={setTyped}
        />
        <DriverFields form={form} />
      </Card>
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
