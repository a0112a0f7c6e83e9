import { spacedCode, webInvite } from "@twotrack/core/convoy/invite";
import type { ReactNode } from "react";
import { type RideProps, WithRide } from "../../components/convoy/WithRide";
import { InviteCard } from "../../components/invite/InviteCard";
import { Button, Page } from "../../components/ui";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

function Invite({ ride: { roster, lead } }: RideProps): ReactNode {
  const { serverUrl } = useServices().device;
  const { t } = useWords();
  const ask = useAsk();
  const { name, inviteCode } = useWatch(roster, ({ convoy }) => convoy);
  const link = webInvite(serverUrl, inviteCode);
  const renew = t("convoy.invite.renew");
  return (
    <Page title={t("convoy.invite.title")} subtitle={name}>
      <InviteCard
        code={spacedCode(inviteCode)}
        hint={t("convoy.invite.hint")}
        link={link}
        message={t("convoy.invite.message", { name, link })}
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
