import type { ReactNode } from "react";
import { View } from "react-native";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSignInGate } from "../../hooks/useSignInGate";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button, Card, disc, Gradient, Icon, Label, layout, Notice, Row } from "../ui";

function Avatar({ name }: { name: string }): ReactNode {
  const [initial] = name;
  return (
    <Gradient aria-hidden style={disc(64, "transparent")}>
      {initial ? (
        <Label kind="title" tone="white">
          {initial.toUpperCase()}
        </Label>
      ) : (
        <Icon name="person" tone="white" size={30} />
      )}
    </Gradient>
  );
}

export function ProfileCard(): ReactNode {
  const { account } = useServices();
  const { t } = useWords();
  const ask = useAsk();
  const withAccount = useSignInGate();
  const { user, email } = useWatch(account);
  const name = user?.displayName ?? "";
  const askName = (): void =>
    ask.name({ title: t("account.name"), initial: name, act: (typed) => account.rename(typed) });
  return (
    <Card>
      <View style={layout.row}>
        <Avatar name={name} />
        <View style={layout.fill}>
          <Label kind="heading" numberOfLines={2}>
            {name || t(email ? "account.unnamed" : "account.guest")}
          </Label>
          <Label kind="small" tone="muted">
            {email ?? t("account.guestHint")}
          </Label>
        </View>
      </View>
      {account.sessionEnded && <Notice icon="time" tone="warning" text={t("account.endedHint")} />}
      {account.isSignedIn ? (
        <Row icon="create" title={t("account.name")} description={t("account.nameHint")} onPress={askName} />
      ) : (
        <Button icon="log-in" label={t("account.signIn")} onPress={() => withAccount()} />
      )}
    </Card>
  );
}
