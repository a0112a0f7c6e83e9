import { createNavigationContainerRef } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Gates } from "../components/account/Gates";
import { InviteLinks } from "../components/convoy/InviteLinks";
import { SosAlarm } from "../components/convoy/SosAlarm";
import { ArrivingGpx } from "../components/gpx/ImportGpx";
import { EventOpener } from "../components/events/EventDoors";
import { BounceShield, EmptyState, layout, Toasts } from "../components/ui";
import { AskProvider } from "../contexts/AskContext";
import { ServicesContext } from "../contexts/ServicesContext";
import { ThemeContext } from "../contexts/ThemeContext";
import type { Device } from "../device/device";
import { useWatch } from "../hooks/useWatch";
import { createServices, type Services } from "../services";
import { preferredLanguage, wordingFor } from "../services/base/words";
import { Navigator, type RootNavigation } from "./Navigator";

function Running({ services, navigation }: { services: Services; navigation: RootNavigation }): ReactNode {
  const chosen = useWatch(services.settings, ({ theme }) => theme);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <ServicesContext value={services}>
      <ThemeContext value={chosen === "system" ? system : chosen}>
        <AskProvider>
          <Gates>
            <Navigator ref={navigation}>
              <ArrivingGpx />
              <InviteLinks />
              <EventOpener />
              <SosAlarm />
              <Toasts />
              <BounceShield />
            </Navigator>
          </Gates>
        </AskProvider>
      </ThemeContext>
    </ServicesContext>
  );
}

function NotStarted({ device }: { device: Device }): ReactNode {
  const { t } = wordingFor(preferredLanguage(device.system.languages()), "metric");
  return <EmptyState icon="alert" title={t("common.notStarted")} hint={t("common.notStartedHint")} />;
}

/** The services start at once, because a launch in the background never mounts `App`. */
export function launch(device: Device): {
  App: () => ReactNode;
  services: Promise<Services>;
  navigation: RootNavigation;
} {
  const services = createServices(device);
  const navigation = createNavigationContainerRef<ReactNavigation.RootParamList>();
  function App(): ReactNode {
    const [content, setContent] = useState<ReactNode>(null);
    useEffect(() => {
      services.then(
        (ready) => setContent(<Running services={ready} navigation={navigation} />),
        () => setContent(<NotStarted device={device} />),
      );
    }, []);
    return (
      <GestureHandlerRootView style={layout.fill}>
        <SafeAreaProvider>{content}</SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }
  return { App, services, navigation };
}
