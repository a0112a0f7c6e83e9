import { AppError } from "@twotrack/core/contract/error";
import { CODE_LENGTH, CODE_MINUTES, codeSchema, emailSchema } from "@twotrack/core/contract/user";
import { type ReactNode, useContext, useState } from "react";
import { StyleSheet } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useAttempt } from "../../hooks/useAttempt";
import { useWords } from "../../hooks/useWords";
import { Button, Field, Label, Notice } from "../ui";
import { Columns } from "../ui/Columns";
import { type SignInDraft, SignInDraftContext } from "./signInDraft";

interface StepProps {
  address: string;
  onDraft: (draft: SignInDraft | null) => void;
}

function AddressStep({ address, onDraft }: StepProps): ReactNode {
  const { account, device } = useServices();
  const { t, explain } = useWords();
  const { run, busy, problem } = useAttempt();
  async function send(): Promise<void> {
    const email = emailSchema.safeParse(address).data;
    if (!email) throw new AppError("account.notAnAddress");
    await account.requestCode(email);
    onDraft({ address: email, sentAt: device.clock.now() });
  }
  return (
    <>
      <Field
        label={t("account.email")}
        value={address}
        error={problem && explain(problem)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onChangeText={(typed) => onDraft({ address: typed })}
        onSubmitEditing={() => void run(send)}
      />
      <Button icon="mail" label={t("account.sendCode")} busy={busy} onPress={() => run(send)} />
      <Label kind="small" tone="muted" centred>
        {t("account.noPassword")}
      </Label>
    </>
  );
}

function CodeStep({ address: email, onDraft, onSignedIn }: StepProps & { onSignedIn?: () => void }): ReactNode {
  const { account, device } = useServices();
  const { t, explain } = useWords();
  const { run, busy, problem } = useAttempt();
  const [code, setCode] = useState("");
  const [resent, setResent] = useState(false);
  async function signIn(digits: string): Promise<void> {
    if (!codeSchema.safeParse(digits).success) throw new AppError("account.notACode", { digits: CODE_LENGTH });
    await account.signIn(email, digits);
    onDraft(null);
    onSignedIn?.();
  }
  function type(text: string): void {
    const digits = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) void run(() => signIn(digits));
  }
  async function resend(): Promise<void> {
    await account.requestCode(email);
    onDraft({ address: email, sentAt: device.clock.now() });
    setCode("");
    setResent(true);
  }
  const entry = (
    <>
      <Field
        label={t("account.code")}
        value={code}
        error={problem && explain(problem)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        onChangeText={type}
      />
      <Notice
        icon="mail-unread"
        text={t(resent ? "account.codeResent" : "account.codeSent", { email, minutes: CODE_MINUTES })}
      />
    </>
  );
  return (
    <Columns first={entry}>
      <Button label={t("account.signIn")} busy={busy} onPress={() => run(() => signIn(code))} />
      <Button kind="quiet" label={t("account.resend")} onPress={() => run(resend)} />
      <Button kind="quiet" label={t("account.otherAddress")} onPress={() => onDraft({ address: email })} />
    </Columns>
  );
}

export function SignInForm({ onSignedIn }: { onSignedIn?: () => void }): ReactNode {
  const { account, device } = useServices();
  const [draft, onDraft] = useContext(SignInDraftContext);
  const [openedAt] = useState(() => device.clock.now());
  const step = { address: draft?.address ?? account.state.email ?? "", onDraft };
  const codeIsOut = draft?.sentAt !== undefined && openedAt - draft.sentAt < CODE_MINUTES * 60_000;
  return codeIsOut ? <CodeStep {...step} onSignedIn={onSignedIn} /> : <AddressStep {...step} />;
}

const styles = StyleSheet.create({ code: { fontSize: 26, fontWeight: "700", letterSpacing: 8, textAlign: "center" } });
