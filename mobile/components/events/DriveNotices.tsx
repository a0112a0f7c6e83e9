import type { ReactNode } from "react";
import { SOLID } from "../../constants/theme";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { ConvoyNews } from "../convoy/ConvoyBar";
import { Banner } from "../ui";

function ZoneWarning(): ReactNode {
  const { t, format } = useWords();
  const metres = useWatch(useServices().events.coDriver, ({ danger }) => danger?.metres);
  if (metres === undefined) return null;
  const text = t(metres === 0 ? "events.drive.inZone" : "events.drive.zoneNear", {
    distance: format.distance(metres, 5),
  });
  return <Banner icon="ban" color={SOLID.red} text={text} />;
}

function LockWarning(): ReactNode {
  const { locator, device } = useServices();
  const { t } = useWords();
  const ask = useAsk();
  const stopsWhenLocked = useWatch(
    locator,
    ({ foreground, background }) => foreground === "granted" && background === "refused",
  );
  const title = t("events.drive.keepScreenOn");
  function explain(): void {
    const choices = [{ label: t("common.openSettings"), act: () => device.system.openSettings() }];
    ask.choice({ title, body: t("events.drive.keepScreenOnHint"), choices });
  }
  return stopsWhenLocked && <Banner icon="lock-closed" color={SOLID.amber} text={title} onPress={explain} />;
}

export function DriveNotices(): ReactNode {
  return (
    <>
      <ZoneWarning />
      <ConvoyNews />
      <LockWarning />
    </>
  );
}
