import { useNavigation } from "@react-navigation/native";
import type { ConvoyMember } from "@twotrack/core/contract/convoy";
import { isGrey } from "@twotrack/core/convoy/presence";
import type { ReactNode } from "react";
import { type RideProps, WithRide } from "../../components/convoy/WithRide";
import { Card, EmptyState, List, Page, RoundButton, Row } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useMemberActions } from "../../hooks/useMemberActions";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { Wording } from "../../services/base/words";
import { gapBetween, seenText } from "../../services/convoy/phrases";
import type { Ride } from "../../services/convoy/ride";
import { isActive } from "../../services/convoy/sos";

const LOOKS = {
  calling: { icon: "warning", tone: "danger" },
  grey: { icon: "cloud-offline", tone: "muted" },
  leader: { icon: "flag", tone: "warning" },
  member: { icon: "car", tone: "success" },
} as const;

/** How far off a member is, and when they were last seen. */
function whereabouts(wording: Wording, ride: Ride, id: string): string {
  const member = ride.roster.member(id);
  if (!member) return "";
  const gap = gapBetween(ride.lookout.state.alongM, ride.roster.member(ride.seat.memberId), member);
  const away = gap && wording.t(`convoy.members.${gap.side}`, { distance: wording.format.distance(gap.metres, 10) });
  return [away, seenText(wording, member, ride.roster.state.now)].filter(Boolean).join(" · ");
}

/** Watches its own words, so that a position frame renders only the rows that it changes. */
function MemberRow({
  ride,
  member: { memberId: id, nickname, role, vehicleLabel },
  calls,
}: RideProps & { member: ConvoyMember; calls: boolean }): ReactNode {
  const wording = useWords();
  const { t } = wording;
  const openMember = useMemberActions(ride);
  const grey = useWatch(ride.roster, ({ now }) => isGrey(ride.roster.member(id) ?? { lastSeen: null }, now));
  const where = useWatch(ride.roster, () => whereabouts(wording, ride, id));
  useWatch(ride.lookout, () => whereabouts(wording, ride, id));
  const who = [calls && t("convoy.members.calling"), role === "leader" && t("convoy.members.leader"), vehicleLabel];
  const isOwn = id === ride.seat.memberId;
  return (
    <Card>
      <Row
        {...LOOKS[calls ? "calling" : grey ? "grey" : role]}
        title={isOwn ? t("convoy.members.you", { name: nickname }) : nickname}
        description={[who.filter(Boolean).join(" · "), where].filter(Boolean).join("\n")}
        onPress={isOwn ? undefined : () => openMember(id)}
      />
    </Card>
  );
}

function Members({ ride }: RideProps): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  // It rises with any change of names, roles or seats.
  useWatch(ride.roster, ({ revision }) => revision);
  const { members } = ride.roster.state;
  const alerts = useWatch(useServices().sos, (state) => state.alerts).filter(isActive);
  const calls = ({ memberId }: ConvoyMember): boolean => alerts.some(({ senderId }) => senderId === memberId);
  const rank = (member: ConvoyMember): number => (calls(member) ? 0 : member.role === "leader" ? 1 : 2);
  return (
    <Page
      list
      title={t("convoy.members.title")}
      subtitle={t("convoy.vehicles", { count: members.length })}
      actions={
        <RoundButton
          kind="glass"
          icon="person-add"
          label={t("convoy.invite.title")}
          onPress={() => navigation.navigate("ConvoyInvite")}
        />
      }
    >
      <List
        items={[...members].sort((a, b) => rank(a) - rank(b) || a.slot - b.slot)}
        keyOf={({ memberId }) => memberId}
        show={(member) => <MemberRow ride={ride} member={member} calls={calls(member)} />}
        empty={<EmptyState icon="people" title={t("convoy.members.waiting")} hint={t("convoy.members.waitingHint")} />}
      />
    </Page>
  );
}

export function MembersScreen(): ReactNode {
  return <WithRide Content={Members} />;
}
