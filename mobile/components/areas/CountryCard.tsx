import type { CountryPack } from "@twotrack/core/contract/catalogue";
import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { usePremiumGate } from "../../hooks/usePremiumGate";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Card, RoundButton, Row } from "../ui";
import { AreaCard } from "./AreaCard";

export interface ListedCountry {
  code: string;
  name: string;
  /** Null when the server has not built it, and undefined while that is not known. */
  pack?: CountryPack | null;
}

export function CountryCard({ code, name, pack }: ListedCountry): ReactNode {
  const { account, areas, mapServer } = useServices();
  const { t, format } = useWords();
  const gate = usePremiumGate();
  const area = useWatch(areas, (state) => state.areas.find(({ country }) => country === code));
  if (area) return <AreaCard area={area} />;
  if (!pack)
    return (
      <Card>
        <Row
          icon="flag-outline"
          tone="muted"
          title={name}
          description={pack === null ? t("areas.notBuilt") : undefined}
        />
      </Card>
    );

  const download = async (): Promise<void> => {
    account.enforceLimit("countryPacks");
    await areas.add({ name, bbox: pack.bbox, kind: "country", country: code }, await mapServer.sheetsOfCountry(code));
  };
  return (
    <Card>
      <Row icon="flag" title={name} description={format.bytes(pack.bytes)}>
        <RoundButton
          kind="inset"
          icon="download"
          tone="primary"
          label={t("areas.downloadNamed", { name })}
          onPress={() => gate(download)}
        />
      </Row>
    </Card>
  );
}
