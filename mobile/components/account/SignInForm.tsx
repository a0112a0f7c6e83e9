import { AppError } from "@twotrack/core/contract/error";
import { CODE_LENGTH, CODE_MINUTES, codeSchema, emailSchema } from "@twotrack/core/contract/user";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useAttempt } from "../../hooks/useAttempt";
import { useWords } from "../../hooks/useWords";
import { Button, Field, Label, Notice } from "../ui";
import { Columns } from "../ui/Columns";

function AddressStep({ initial, onSent }: { initial: string; onSent: (email: string) => void }): ReactNode {
  const { account } = useServices();
  const { t, explain } = useWords();
  const { run, busy, problem } = useAttempt();
  const [typed, setTyped] = useState(initial);
  async function send(): Promise<void> {
    const email = emailSchema.safeParse(typed).data;
    if (!email) throw new AppError("account.notAnAddress");
    await account.requestCode(email);
    onSent(email);
  }
  return (
    <>
      <Field
        label={t("account.email")}
        value={typed}
        error={problem && explain(problem)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onChangeText={setTyped}
        onSubmitEditing={() => void run(send)}
      />
      <Button icon="mail" label={t("account.sendCode")} busy={busy} onPress={() => run(send)} />
      <Label kind="small" tone="muted" centred>
        {t("account.noPassword")}
      </Label>
    </>
  );
}

function CodeStep({
  email,
  onBack,
  onSignedIn,
}: {
  email: string;
  onBack: () => void;
  onSignedIn?: () => void;
}): ReactNode {
  const { account } = useServices();
  const { t, explain } = useWords();
  const { run, busy, problem } = useAttempt();
  const [code, setCode] = useState("");
  const [resent, setResent] = useState(false);
  async function signIn(digits: string): Promise<void> {
    if (!codeSchema.safeParse(digits).success) throw new AppError("account.notACode", { digits: CODE_LENGTH });
    await account.signIn(email, digits);
    onSignedIn?.();
  }
  function type(text: string): void {
    const digits = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) void run(() => signIn(digits));
  }
  async function resend(): Promise<void> {
    await account.requestCode(email);
    setCode("");
    setResent(true);
  }
  const entry = (
    <>
      <Notice
        icon="mail-unread"
        text={t(resent ? "account.codeResent" : "account.codeSent", { email, minutes: CODE_MINUTES })}
      />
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
    </>
  );
  return (
    <Columns first={entry}>
      <Button label={t("account.signIn")} busy={busy} onPress={() => run(() => signIn(code))} />
      <Button kind="quiet" label={t("account.resend")} onPress={() => run(resend)} />
      <Button kind="quiet" label={t("account.otherAddress")} onPress={onBack} />
    </Columns>
  );
}

export function SignInForm({ onSignedIn }: { onSignedIn?: () => void }): ReactNode {
  const { account } = useServices();
  const [{ email, sent }, setStep] = useState({ email: account.state.email ?? "", sent: false });
  return sent ? (
    <CodeStep email={email} onBack={() => setStep({ email, sent: false })} onSignedIn={onSignedIn} />
  ) : (
    <AddressStep initial={email} onSent={(address) => setStep({ email: address, sent: true })} />
  );
}

const styles = StyleSheet.create({ code: { fontSize: 26, fontWeight: "700", letterSpacing: 8, textAlign: "center" } });
