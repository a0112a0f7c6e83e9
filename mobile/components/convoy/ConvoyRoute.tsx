import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useDownloadCorridor } from "../../hooks/useDownloadCorridor";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button, Card, layout, RoundButton, Row } from "../ui";
import type { RideProps } from "./WithRide";

/** The attached route, with the offer of its map. `asNews` shows it only until the driver has answered. */
export function ConvoyRoute({ ride: { route, roster }, asNews }: RideProps & { asNews?: boolean }): ReactNode {
  const { routes } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const downloadCorridor = useDownloadCorridor();
  const { routeId: id, isNews } = useWatch(route);
  const name = useWatch(roster, ({ convoy }) => convoy.route?.name);
  if (!id || !name || (asNews && !isNews)) return null;

  const download = async (): Promise<void> => {
    downloadCorridor(name, (await routes.get(id)).geometry);
    await route.noteAnswered();
  };
  return (
    <Card floating={asNews}>
      <Row
        icon="trail-sign"
        tone="secondary"
        title={name}
        description={t(asNews ? "convoy.route.received" : "convoy.route.ofConvoy")}
        onPress={() => navigation.navigate("Route", { id })}
      />
      <View style={layout.row}>
        <Button
          kind="quiet"
          icon="cloud-download"
          label={t("convoy.route.download")}
          style={layout.fill}
          onPress={download}
        />
        {asNews && (
          <RoundButton kind="inset" icon="close" label={t("common.close")} onPress={() => route.noteAnswered()} />
        )}
      </View>
    </Card>
  );
}
