import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button } from "../ui";
import { Sheet } from "./Sheet";
import { SignInForm } from "./SignInForm";

export function SignInSheet({ onClose, onSignedIn }: { onClose: () => void; onSignedIn?: () => void }): ReactNode {
  const { account } = useServices();
  const { t } = useWords();
  const ended = useWatch(account, () => account.sessionEnded);
  return (
    <Sheet
      title={t("account.signIn")}
      subtitle={t(ended ? "account.endedHint" : "account.signInHint")}
      onClose={onClose}
    >
      <SignInForm onSignedIn={onSignedIn} />
      {ended && <Button kind="quiet" label={t("account.stayGuest")} onPress={() => account.signOut().then(onClose)} />}
    </Sheet>
  );
}
