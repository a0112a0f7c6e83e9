import type { StaticScreenProps } from "@react-navigation/native";
import type { Event } from "@twotrack/core/contract/event";
import { webEventLinks } from "@twotrack/core/scoring/links";
import type { ReactNode } from "react";
import { WithEvent } from "../../components/events/WithEvent";
import { InviteCard } from "../../components/invite/InviteCard";
import { ShareLink } from "../../components/invite/ShareLink";
import { Card, Page, ToggleRow } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useFreshEvent } from "../../hooks/events/useFreshEvent";
import { useWords } from "../../hooks/useWords";

function Invite({ event }: { event: Event }): ReactNode {
  const { events, device } = useServices();
  const { t } = useWords();
  const { id, name, code, spectators } = event;
  const { invite, live } = webEventLinks(device.serverUrl, event);
  useFreshEvent(id);
  return (
    <Page title={t("events.invite.title")} subtitle={name}>
      <InviteCard
        code={code}
        hint={t("events.invite.hint")}
        link={invite}
        message={`${t("events.invite.message", { name, code })}\n${invite}`}
      />
      <Card>
        <ToggleRow
          icon="globe"
          title={t("events.invite.spectators")}
          description={t("events.invite.spectatorsHint")}
          value={spectators}
          onChange={(on) => events.desk.admitSpectators(id, on)}
        />
        {spectators && <ShareLink link={live} message={`${name}\n${live}`} label={t("events.invite.sharePage")} />}
      </Card>
    </Page>
  );
}

export function EventInviteScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <WithEvent {...route.params}>{(event) => <Invite event={event} />}</WithEvent>;
}
