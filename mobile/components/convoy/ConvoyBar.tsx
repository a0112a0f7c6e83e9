import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { usePermission } from "../../hooks/usePermission";
import { useRide } from "../../hooks/useRide";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { isActive } from "../../services/convoy/sos";
import { VOICE_KIND } from "../../services/convoy/talk";
import { Banner, layout } from "../ui";
import { SosButton } from "./SosButton";
import { deliveryOf } from "./SosCard";
import { TalkButton } from "./TalkButton";
import type { RideProps } from "./WithRide";

/** Stays for as long as any SOS is active. */
export function SosReminder(): ReactNode {
  const { sos } = useServices();
  const wording = useWords();
  const { t } = wording;
  const [first, ...more] = useWatch(sos).alerts.filter(isActive);
  if (!first) return null;
  const single = first.mine
    ? `${t("convoy.sos.mine")}: ${deliveryOf(wording, first).title}`
    : t("convoy.sos.from", { name: first.senderName });
  const label = more.length > 0 ? t("convoy.sos.several", { count: more.length + 1 }) : single;
  return <Banner icon="warning" color={SOLID.red} text={label} onPress={() => sos.bringToFront()} />;
}

function VoiceBanners({ ride }: RideProps): ReactNode {
  const { outbox, realtime } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const { playing } = useWatch(ride.radio);
  const { connected } = useWatch(realtime);
  const unsent = useWatch(outbox).items.filter(({ kind }) => kind === VOICE_KIND);
  if (playing)
    return (
      <Banner icon="volume-high" color={SOLID.green} text={t("convoy.voice.speaking", { name: playing.senderName })} />
    );
  if (unsent.some(({ refused }) => refused))
    return (
      <Banner
        color={SOLID.amber}
        icon="alert-circle"
        text={t("convoy.voice.refused")}
        onPress={() => navigation.navigate("ConvoyVoice")}
      />
    );
  return (
    unsent.length > 0 && !connected && <Banner icon="time" text={t("convoy.voice.waiting", { count: unsent.length })} />
  );
}

function MicrophoneBanner(): ReactNode {
  const { device } = useServices();
  const { t } = useWords();
  const refused = usePermission(device.microphone, { ask: false }) === "refused";
  return (
    refused && (
      <Banner
        color={SOLID.amber}
        icon="mic-off"
        text={t("convoy.voice.microphoneOff")}
        onPress={() => device.system.openSettings()}
      />
    )
  );
}

/** An active SOS, who is speaking, and what keeps this driver from being heard. */
export function ConvoyNews(): ReactNode {
  const ride = useRide();
  return (
    <>
      <SosReminder />
      {ride && <VoiceBanners ride={ride} />}
      {ride && <MicrophoneBanner />}
    </>
  );
}

/** Talk and SOS. Nothing outside a convoy. */
export function ConvoyButtons({ wide }: { wide?: boolean }): ReactNode {
  const ride = useRide();
  return (
    ride && (
      <>
        <TalkButton ride={ride} round={!wide} />
        <SosButton ride={ride} />
      </>
    )
  );
}

/** `children` is a button to go beside Talk and SOS. */
export function ConvoyBar({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View style={[layout.row, layout.seeThrough, styles.row]}>
      {children}
      <ConvoyButtons wide={!children} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 8 } });
