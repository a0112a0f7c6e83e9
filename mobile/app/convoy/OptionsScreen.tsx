import { useNavigation } from "@react-navigation/native";
import { spacedCode } from "@twotrack/core/convoy/invite";
import type { ReactNode } from "react";
import { ConvoyRoute } from "../../components/convoy/ConvoyRoute";
import { EmergencyNumber, EmergencyNumberForm } from "../../components/convoy/EmergencyNumber";
import { type RideProps, WithRide } from "../../components/convoy/WithRide";
import { Button, Card, Notice, Page, Row, SettingsButton } from "../../components/ui";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useLockedScreenRisk } from "../../hooks/useLockedScreenRisk";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

function LockedScreenWarning(): ReactNode {
  const { t } = useWords();
  const risk = useLockedScreenRisk();
  if (!risk) return null;
  return (
    <Notice icon="warning" tone="warning" text={t(`convoy.${risk}`)}>
      <SettingsButton />
    </Notice>
  );
}

function WaysOut({ ride }: RideProps): ReactNode {
  const { convoys } = useServices();
  const { t } = useWords();
  const ask = useAsk();
  const navigation = useNavigation();
  return (ride.roster.leads ? (["stepOut", "end"] as const) : (["leave"] as const)).map((way) => {
    const label = t(`convoy.options.${way}`);
    const danger = way !== "stepOut";
    async function act(): Promise<void> {
      await (way === "end" ? convoys.end(ride) : convoys.leave());
      navigation.navigate("Tabs", { screen: danger ? "Map" : "Convoy" }, { pop: true });
    }
    return (
      <Button
        key={way}
        kind={danger ? "danger" : "quiet"}
        icon={danger ? "exit" : "swap-horizontal"}
        label={label}
        onPress={() =>
          ask.choice({ title: label, body: t(`convoy.options.${way}Hint`), choices: [{ label, danger, act }] })
        }
      />
    );
  });
}

function Options({ ride }: RideProps): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { name, inviteCode } = useWatch(ride.roster, ({ convoy }) => convoy);
  const count = useWatch(ride.roster, ({ members }) => members.length);
  const { leads } = ride.roster;
  return (
    <Page title={t("convoy.options.title")} subtitle={name}>
      <LockedScreenWarning />
      <ConvoyRoute ride={ride} />
      <Card>
        <Row
          icon="qr-code"
          title={t("convoy.invite.title")}
          description={spacedCode(inviteCode)}
          onPress={() => navigate("ConvoyInvite")}
        />
        <Row
          icon="people"
          tone="success"
          title={t("convoy.members.title")}
          description={t("convoy.vehicles", { count })}
          onPress={() => navigate("ConvoyMembers")}
        />
        <Row icon="chatbubbles" title={t("convoy.voice.title")} onPress={() => navigate("ConvoyVoice")} />
        {leads && (
          <Row
            icon="attach"
            tone="secondary"
            title={t("convoy.route.attach")}
            description={t("convoy.route.attachHint")}
            onPress={() => navigate("ConvoyAttachRoute")}
          />
        )}
      </Card>
      {leads ? <EmergencyNumberForm ride={ride} /> : <EmergencyNumber ride={ride} />}
      <WaysOut ride={ride} />
    </Page>
  );
}

export function OptionsScreen(): ReactNode {
  return <WithRide Content={Options} />;
}
