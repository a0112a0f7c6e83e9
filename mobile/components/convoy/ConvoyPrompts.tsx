import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useLowWindow } from "../../hooks/useLowWindow";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { LocationPrompt } from "../map/LocationPrompt";
import { TappableBanner } from "./ConvoyBar";
import { ConvoyRoute } from "./ConvoyRoute";
import type { RideProps } from "./WithRide";

/** One at a time, and in a low window only as a banner, so that SOS is never pushed off the screen. */
export function ConvoyPrompts({ ride }: RideProps): ReactNode {
  const { locator, device } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const low = useLowWindow();
  const refused = useWatch(locator, ({ foreground }) => foreground === "refused");
  const { isNews } = useWatch(ride.route);
  if (!low) return refused ? <LocationPrompt /> : <ConvoyRoute ride={ride} asNews />;
  if (refused)
    return (
      <TappableBanner icon="locate" text={t("map.locationRefused")} onPress={() => device.system.openSettings()} />
    );
  const open = (): Promise<void> => ride.route.noteAnswered().then(() => navigation.navigate("ConvoyOptions"));
  return isNews && <TappableBanner icon="trail-sign" text={t("convoy.route.ofConvoy")} onPress={open} />;
}
