import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useLockedScreenRisk } from "../../hooks/useLockedScreenRisk";
import { useShortWindow } from "../../hooks/useLowWindow";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { worryText } from "../../services/convoy/lookout";
import { Banner } from "../ui";
import { ConvoyNews } from "./ConvoyBar";
import { QueuedJoinBanner } from "./QueuedJoinBanner";
import type { RideProps } from "./WithRide";

function Worries({ ride: { roster, lookout } }: RideProps): ReactNode {
  const { realtime, connection } = useServices();
  const wording = useWords();
  const { worries } = useWatch(lookout);
  const { connected } = useWatch(realtime);
  const { online } = useWatch(connection);
  // With no signal at all, the map says so already.
  if (!connected) return online && <Banner icon="cloud-offline" text={wording.t("convoy.outOfTouch")} />;
  return (["grey", "behind"] as const).map((worry) => {
    const members = roster.state.members.filter(({ memberId }) => worries.get(memberId) === worry);
    return (
      members.length > 0 && (
        <Banner key={worry} icon="warning" color={SOLID.amber} text={worryText(wording, worry, members)} />
      )
    );
  });
}

/** Only the most pressing, so that the map stays in view. */
function NextToDo({ ride }: RideProps): ReactNode {
  const { locator, device } = useServices();
  const { t } = useWords();
  const { navigate } = useNavigation();
  const unlocated = useWatch(locator, ({ foreground }) => foreground === "refused");
  const risk = useLockedScreenRisk();
  const { isNews } = useWatch(ride.route);
  const noRoomForCard = useShortWindow();
  const alone = useWatch(ride.roster, ({ members }) => members.length === 1);
  const openOptions = (): void => navigate("ConvoyOptions");
  const openRoute = (): Promise<void> => ride.route.noteAnswered().then(openOptions);

  if (unlocated)
    return (
      <Banner
        icon="locate"
        color={SOLID.amber}
        text={t("convoy.unlocated")}
        onPress={() => device.system.openSettings()}
      />
    );
  if (isNews && noRoomForCard)
    return <Banner icon="trail-sign" color={SOLID.violet} text={t("convoy.route.news")} onPress={openRoute} />;
  if (risk)
    return <Banner icon="lock-closed" color={SOLID.amber} text={t("convoy.keepScreenOn")} onPress={openOptions} />;
  return (
    alone && (
      <Banner
        icon="person-add"
        color={SOLID.blue}
        text={t("convoy.invite.others")}
        onPress={() => navigate("ConvoyInvite")}
      />
    )
  );
}

export function ConvoyNotices({ ride }: RideProps): ReactNode {
  return (
    <>
      <ConvoyNews />
      <QueuedJoinBanner />
      <Worries ride={ride} />
      <NextToDo ride={ride} />
    </>
  );
}
