import type { ReactNode } from "react";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { ConvoyNews } from "../convoy/ConvoyBar";
import { OnScreenOnlyBanner } from "../map/OnScreenOnlyBanner";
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

export function DriveNotices(): ReactNode {
  const { t } = useWords();
  return (
    <>
      <ZoneWarning />
      <ConvoyNews />
      <OnScreenOnlyBanner title={t("events.drive.keepScreenOn")} body={t("events.drive.keepScreenOnHint")} />
    </>
  );
}
