import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { codeInLink, spacedCode, typedCode } from "@twotrack/core/convoy/invite";
import { type ReactNode, useState } from "react";
import { QrScanner } from "../../components/camera/QrScanner";
import { DriverCard } from "../../components/convoy/DriverCard";
import { Button, Failure, Notice, Page, toast } from "../../components/ui";
import { Columns } from "../../components/ui/Columns";
import { useServices } from "../../contexts/ServicesContext";
import { useAskBeforeLeaving } from "../../hooks/useAskBeforeLeaving";
import { useAttempt } from "../../hooks/useAttempt";
import { useDriverInputs } from "../../hooks/useDriverInputs";
import { useForm } from "../../hooks/useForm";
import { useWords } from "../../hooks/useWords";

function JoinForm({ invited }: { invited: string }): ReactNode {
  const { convoys } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const form = useForm({
    code: {
      label: t("convoy.code"),
      initial: invited && spacedCode(invited),
      maxLength: 200,
      autoCapitalize: "characters",
      autoCorrect: false,
      error: t("convoy.codeNeeded"),
      read: (text) => typedCode(text) ?? codeInLink(text) ?? undefined,
    },
    ...useDriverInputs(),
  });
  const { run, busy, problem } = useAttempt();
  const [leaving] = useState(convoys.state.ride?.roster.state.convoy.name);
  useAskBeforeLeaving(form.changed);

  async function join(): Promise<void> {
    const typed = form.values();
    if (!typed) return;
    await convoys.askPermissions();
    await convoys.join(typed);
    navigation.navigate("Tabs", { screen: "Convoy" }, { pop: true });
  }

  return (
    <Page title={t("convoy.join")}>
      <DriverCard {...form.fields}>{form.fields.code}</DriverCard>
      {leaving && <Notice icon="swap-horizontal" tone="warning" text={t("convoy.switching", { name: leaving })} />}
      {problem && <Failure problem={problem} />}
      <Button large icon="people" label={t("convoy.joinAction")} busy={busy} onPress={() => run(join)} />
    </Page>
  );
}

export function JoinConvoyScreen({
  route: { params },
}: StaticScreenProps<{ code?: string; scan?: boolean }>): ReactNode {
  const { t } = useWords();
  const [scanned, setScanned] = useState(params.scan ? null : "");
  const invited = params.code ?? scanned;
  if (invited !== null) return <JoinForm key={invited} invited={invited} />;

  function read(text: string): void {
    const code = codeInLink(text);
    if (code) setScanned(code);
    else toast(t("convoy.notAnInvite"), "error");
  }
  return (
    <Page title={t("convoy.scan")} subtitle={t("convoy.scanHint")}>
      <Columns first={<QrScanner onCode={read} />}>
        <Button kind="quiet" icon="keypad" label={t("convoy.type")} onPress={() => setScanned("")} />
      </Columns>
    </Page>
  );
}
