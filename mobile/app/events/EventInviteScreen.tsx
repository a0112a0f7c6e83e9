import type { StaticScreenProps } from "@react-navigation/native";
import type { Event } from "@twotrack/core/contract/event";
import { webEventLinks } from "@twotrack/core/scoring/links";
import type { ReactNode } from "react";
import { View } from "react-native";
import { WithEvent } from "../../components/events/WithEvent";
import { QrCode } from "../../components/camera/QrCode";
import { Button, Card, Label, layout, Page, RoundButton, toast, ToggleRow } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useFreshEvent } from "../../hooks/events/useFreshEvent";
import { useWords } from "../../hooks/useWords";

function ShareLink({ link, message, label }: { link: string; message: string; label: string }): ReactNode {
  const { sharing } = useServices().device;
  const { t } = useWords();
  return (
    <View style={layout.row}>
      <Button
        icon="share-social"
        label={label}
        style={layout.fill}
        onPress={() => sharing.text(`${message}\n${link}`)}
      />
      <RoundButton
        kind="inset"
        icon="copy-outline"
        label={t("events.invite.copy")}
        onPress={() => sharing.copy(link).then(() => toast(t("events.invite.copied")))}
      />
    </View>
  );
}

function Invite({ event }: { event: Event }): ReactNode {
  const { events, device } = useServices();
  const { t } = useWords();
  const { id, name, code, spectators } = event;
  const { invite, live } = webEventLinks(device.serverUrl, event);
  useFreshEvent(id);
  return (
    <Page title={t("events.invite.title")} subtitle={name}>
      <Card>
        <Label tone="muted" centred>
          {t("events.invite.hint")}
        </Label>
        <Label kind="figure" centred selectable testID="event-code">
          {code}
        </Label>
        <QrCode text={invite} label={t("events.invite.qr")} />
        <ShareLink
          link={invite}
          message={t("events.invite.message", { name, code })}
          label={t("events.invite.share")}
        />
      </Card>
      <Card>
        <ToggleRow
          icon="globe"
          title={t("events.invite.spectators")}
          description={t("events.invite.spectatorsHint")}
          value={spectators}
          onChange={(on) => events.desk.admitSpectators(id, on)}
        />
        {spectators && <ShareLink link={live} message={name} label={t("events.invite.sharePage")} />}
      </Card>
    </Page>
  );
}

export function EventInviteScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <WithEvent {...route.params}>{(event) => <Invite event={event} />}</WithEvent>;
}
