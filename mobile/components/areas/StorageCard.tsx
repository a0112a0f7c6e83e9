import { type ReactNode, useEffect, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Card, Stats, ToggleRow } from "../ui";

export function StorageCard(): ReactNode {
  const { areas, downloadLink, device, faults } = useServices();
  const { t, format } = useWords();
  const { wifiOnly } = useWatch(downloadLink);
  const [[used, free], setSizes] = useState<number[]>([]);
  const stage = useWatch(areas, ({ areas: all, freed }) =>
    [freed, ...all.map(({ progress }) => Math.floor(progress * 20))].join(),
  );
  useEffect(() => {
    Promise.all([areas.usedBytes(), device.files.freeBytes()]).then(setSizes, faults.report);
  }, [areas, device, faults, stage]);
  const shown = (bytes: number | undefined): string => (bytes === undefined ? "—" : format.bytes(bytes));
  return (
    <Card>
      <Stats
        stats={[
          { icon: "map", label: t("areas.used"), value: shown(used) },
          { icon: "phone-portrait", tone: "success", label: t("areas.free"), value: shown(free) },
        ]}
      />
      <ToggleRow
        icon="wifi"
        title={t("areas.wifiOnly")}
        description={t("areas.wifiOnlyHint")}
        value={wifiOnly}
        onChange={(on) => downloadLink.setWifiOnly(on)}
      />
    </Card>
  );
}
