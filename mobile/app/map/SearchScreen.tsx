import { useNavigation } from "@react-navigation/native";
import { POI_KINDS } from "@twotrack/core/contract/mapLayers";
import { distanceM } from "@twotrack/core/geo/point";
import type { Spot } from "@twotrack/core/places/spot";
import { type ReactNode, useCallback, useState } from "react";
import { View } from "react-native";
import { SPOT_ICONS, spotRow } from "../../components/finder/spotWords";
import {
  Button,
  Card,
  EmptyState,
  Label,
  layout,
  List,
  Notice,
  Page,
  Pending,
  Row,
  SearchField,
} from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useLoaded } from "../../hooks/useLoaded";
import { useWords } from "../../hooks/useWords";
import { EUROPE } from "../../services/maps/viewpoint";

function Suggestions({ onChoose }: { onChoose: (text: string) => void }): ReactNode {
  const { t } = useWords();
  return (
    <>
      <Card>
        {POI_KINDS.map((kind) => (
          <Row
            key={kind}
            icon={SPOT_ICONS[kind]}
            title={t(`map.kinds.${kind}`)}
            onPress={() => onChoose(t(`map.kinds.${kind}`))}
          />
        ))}
      </Card>
      <Notice icon="location" title={t("map.search.coordinates")} text={t("map.search.examples")} />
    </>
  );
}

export function SearchScreen(): ReactNode {
  const { finder, lastView, locator } = useServices();
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const [text, setText] = useState("");
  const {
    value: spots,
    problem,
    retry,
  } = useLoaded(
    useCallback(
      (signal) => finder.search(text, (lastView.state.camera ?? EUROPE).center, signal),
      [finder, lastView, text],
    ),
  );
  const { fix } = locator.state;
  function choose(spot: Spot): void {
    finder.choose(spot);
    navigation.goBack();
  }

  function status(): ReactNode {
    if (!text.trim()) return <Suggestions onChoose={setText} />;
    if (!spots) return <Pending problem={problem} retry={retry} />;
    if (spots.length > 1)
      return (
        <Label kind="small" tone="muted">
          {t("map.search.order")}
        </Label>
      );
    return (
      spots.length === 0 && (
        <EmptyState icon="search" title={t("map.search.none")} hint={t("map.search.noneHint")}>
          <Button
            kind="quiet"
            icon="cloud-download"
            label={t("areas.title")}
            onPress={() => navigation.navigate("OfflineAreas")}
          />
        </EmptyState>
      )
    );
  }

  return (
    <Page list title={t("map.search.title")}>
      <List
        items={spots ?? []}
        keyOf={(spot) => JSON.stringify(spot)}
        show={(spot) => (
          <Card>
            <Row {...spotRow(spot, fix && distanceM(fix, spot), words)} onPress={() => choose(spot)} />
          </Card>
        )}
        above={
          <View style={layout.stack}>
            <SearchField
              label={t("map.search.field")}
              value={text}
              autoFocus
              onChangeText={setText}
              onSubmitEditing={() => spots?.length === 1 && choose(spots[0])}
            />
            {status()}
          </View>
        }
      />
    </Page>
  );
}
