import { useNavigation } from "@react-navigation/native";
import type { ConvoyMember } from "@twotrack/core/contract/convoy";
import { isGrey } from "@twotrack/core/convoy/presence";
import { memo, type ReactNode } from "react";
import { type RideProps, WithRide } from "../../components/convoy/WithRide";
import { Card, EmptyState, List, Page, RoundButton, Row } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useMemberActions } from "../../hooks/useMemberActions";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { gapBetween, seenText } from "../../services/convoy/phrases";
import { isActive } from "../../services/convoy/sos";

const LOOKS = {
  calling: { icon: "warning", tone: "danger" },
  grey: { icon: "cloud-offline", tone: "muted" },
  leader: { icon: "flag", tone: "warning" },
  member: { icon: "car", tone: "success" },
} as const;

interface MemberRowProps extends RideProps, Record<"memberId" | "title" | "description", string> {
  look: keyof typeof LOOKS;
}

const MemberRow = memo(function MemberRow({ ride, memberId, look, ...words }: MemberRowProps): ReactNode {
  const openMember = useMemberActions(ride);
  return (
    <Card>
      <Row
        {...LOOKS[look]}
        {...words}
        onPress={memberId === ride.seat.memberId ? undefined : () => openMember(memberId)}
      />
    </Card>
  );
});

function Members({ ride }: RideProps): ReactNode {
  const wording = useWords();
  const navigation = useNavigation();
  const { members, now } = useWatch(ride.roster);
  const { alongM } = useWatch(ride.lookout);
  const callers = useWatch(useServices().sos)
    .alerts.filter(isActive)
    .map(({ senderId }) => senderId);
  const { t, format } = wording;
  const own = members.find(({ memberId }) => memberId === ride.seat.memberId);

  function show(member: ConvoyMember): ReactNode {
    const leads = member.role === "leader";
    const calls = callers.includes(member.memberId);
    const gap = gapBetween(alongM, own, member);
    const lines = [
      [calls && t("convoy.members.calling"), leads && t("convoy.members.leader"), member.vehicleLabel],
      [
        gap && t(`convoy.members.${gap.side}`, { distance: format.distance(gap.metres, 10) }),
        seenText(wording, member, now),
      ],
    ];
    return (
      <MemberRow
        ride={ride}
        memberId={member.memberId}
        look={calls ? "calling" : isGrey(member, now) ? "grey" : member.role}
        title={member === own ? t("convoy.members.you", { name: member.nickname }) : member.nickname}
        description={lines.flatMap((parts) => parts.filter(Boolean).join(" · ") || []).join("\n")}
      />
    );
  }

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
        items={[...members].sort(
          (a, b) => Number(b.role === "leader") - Number(a.role === "leader") || a.slot - b.slot,
        )}
        keyOf={({ memberId }) => memberId}
        show={show}
        empty={<EmptyState icon="people" title={t("convoy.members.waiting")} hint={t("convoy.members.waitingHint")} />}
      />
    </Page>
  );
}

export function MembersScreen(): ReactNode {
  return <WithRide Content={Members} />;
}
