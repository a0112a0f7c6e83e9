import { spacedCode, webInvite } from "@twotrack/core/convoy/invite";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { QrCode } from "../../components/camera/QrCode";
import { type RideProps, WithRide } from "../../components/convoy/WithRide";
import { Button, Card, Label, Page, toast } from "../../components/ui";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

function Invite({ ride: { roster, lead } }: RideProps): ReactNode {
  const { serverUrl, sharing } = useServices().device;
  const { t } = useWords();
  const ask = useAsk();
  const { name, inviteCode } = useWatch(roster, ({ convoy }) => convoy);
  const link = webInvite(serverUrl, inviteCode);
  const renew = t("convoy.invite.renew");
  return (
    <Page title={t("convoy.invite.title")} subtitle={name}>
      <Card>
        <QrCode text={link} label={t("convoy.invite.qr")} />
        <Label kind="title" centred selectable style={styles.code}>
          {spacedCode(inviteCode)}
        </Label>
        <Label tone="muted" centred>
          {t("convoy.invite.hint")}
        </Label>
      </Card>
      <Button
        icon="share-social"
        label={t("convoy.invite.share")}
        onPress={() => sharing.text(t("convoy.invite.message", { name, link }))}
      />
      <Button
        kind="quiet"
        icon="copy"
        label={t("convoy.invite.copy")}
        onPress={() => sharing.copy(link).then(() => toast(t("convoy.invite.copied")))}
      />
      {roster.leads && (
        <Button
          kind="quiet"
          icon="refresh"
          label={renew}
          onPress={() =>
            ask.choice({
              title: renew,
              body: t("convoy.invite.renewHint"),
              choices: [{ label: renew, act: lead.renewInvite }],
            })
          }
        />
      )}
    </Page>
  );
}

export function InviteScreen(): ReactNode {
  return <WithRide Content={Invite} />;
}

const styles = StyleSheet.create({ code: { fontSize: 30, lineHeight: 36, letterSpacing: 3 } });
