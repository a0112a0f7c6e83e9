import type { StaticScreenProps } from "@react-navigation/native";
import { fittedName } from "@twotrack/core/contract/basics";
import { bboxOf } from "@twotrack/core/geo/bbox";
import { sumOf } from "@twotrack/core/work/collections";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { chainOf, chainScene } from "../../components/gpx/chain";
import { ChainList } from "../../components/gpx/ChainList";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { PanelButton } from "../../components/map/Panel";
import { Button, layout, Stats } from "../../components/ui";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useAskBeforeLeaving } from "../../hooks/useAskBeforeLeaving";
import { useShowSavedRoutes } from "../../hooks/useShowSavedRoutes";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWords } from "../../hooks/useWords";
import type { GpxContents } from "../../services/gpx/importer";

function Joining({ contents, picked }: { contents: GpxContents; picked: number[] }): ReactNode {
  const { importer } = useServices();
  const { t, format } = useWords();
  const ask = useAsk();
  const showSaved = useShowSavedRoutes();
  const viewpoint = useViewpoint();
  const [parts, setParts] = useState(() => picked.map((index) => ({ index, reversed: false })));
  useAskBeforeLeaving(parts.some(({ index, reversed }, place) => reversed || index !== picked[place]));
  const chain = useMemo(() => chainOf(contents, parts), [contents, parts]);
  useEffect(
    () => viewpoint.fit(bboxOf(picked.flatMap((index) => contents.lines[index].geometry))),
    [viewpoint, contents, picked],
  );

  const gapsM = sumOf(chain, ({ gapM }) => gapM);
  const askName = (): void =>
    ask.name({
      title: t("gpx.join.save"),
      initial: fittedName(contents.name),
      act: (name) => importer.saveJoined(contents, parts, name).then(showSaved),
    });
  const summary = (
    <>
      <Stats
        stats={[
          {
            icon: "swap-horizontal",
            label: t("route.distance"),
            value: format.distance(gapsM + sumOf(chain, ({ line }) => line.lengthM)),
          },
          {
            icon: "unlink",
            tone: gapsM > 0 ? "danger" : "success",
            label: t("gpx.join.gaps"),
            value: format.distance(gapsM),
          },
        ]}
      />
      <View style={layout.row}>
        <PanelButton icon="list" label={t("gpx.join.arrange")} />
        <Button large icon="checkmark" label={t("gpx.join.save")} style={layout.fill} onPress={askName} />
      </View>
    </>
  );
  return (
    <MapStage
      {...useMemo(() => chainScene(chain), [chain])}
      viewpoint={viewpoint}
      top={<MapTitle title={t("gpx.join.title")} subtitle={t("gpx.join.hint")} />}
      sheet={{ summary, details: <ChainList chain={chain} onChange={setParts} /> }}
    />
  );
}

export function JoinTracksScreen({ route: { params } }: StaticScreenProps<{ picked: number[] }>): ReactNode {
  // Kept, so that the screen can still slide away once the importer has closed.
  const [contents] = useState(useServices().importer.state.contents);
  return contents && <Joining contents={contents} picked={params.picked} />;
}
