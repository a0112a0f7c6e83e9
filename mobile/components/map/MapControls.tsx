import type { ReactNode } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { SOLID } from "../../constants/theme";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useColors } from "../../contexts/ThemeContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { Viewpoint } from "../../services/maps/viewpoint";
import { Label, RoundButton, toast } from "../ui";

function CompassButton({ viewpoint }: { viewpoint: Viewpoint }): ReactNode {
  const { t } = useWords();
  const { muted } = useColors();
  const heading = useWatch(viewpoint, ({ view }) => Math.round(view.heading) % 360);
  const northUp = !useWatch(viewpoint, (state) => state.headingUp) && heading === 0;
  return (
    <RoundButton
      label={t(northUp ? "map.toHeadingUp" : "map.toNorthUp")}
      onPress={() => viewpoint.setHeadingUp(northUp)}
    >
      <View aria-hidden style={{ alignItems: "center", transform: [{ rotate: `${-heading}deg` }] }}>
        <Svg width={16} height={northUp ? 18 : 36}>
          <Path d="M8 0L15 18H1Z" fill={SOLID.red} />
          {northUp ? null : <Path d="M8 36L15 18H1Z" fill={muted} />}
        </Svg>
        {northUp && (
          <Label kind="strong" allowFontScaling={false}>
            N
          </Label>
        )}
      </View>
    </RoundButton>
  );
}

function LocateButton({ viewpoint }: { viewpoint: Viewpoint }): ReactNode {
  const { locator, device } = useServices();
  const { t } = useWords();
  const ask = useAsk();
  const following = useWatch(viewpoint, (state) => state.following);
  async function locate(): Promise<void> {
    if ((await locator.ask("foreground")) !== "granted") {
      const choices = [{ label: t("common.openSettings"), act: () => device.system.openSettings() }];
      return ask.choice({ title: t("map.locationRefused"), body: t("map.locationRefusedHint"), choices });
    }
    if (!locator.state.fix) toast(t("map.waitingForGps"));
    viewpoint.follow();
  }
  return <RoundButton icon="locate" label={t("map.locate")} active={following} onPress={locate} />;
}

/** From the bottom up. */
export function MapControls({ viewpoint }: { viewpoint: Viewpoint }): ReactNode {
  const { t } = useWords();
  return (
    <>
      <LocateButton viewpoint={viewpoint} />
      <RoundButton icon="remove" label={t("map.zoomOut")} onPress={() => viewpoint.zoomBy(-1)} />
      <RoundButton icon="add" label={t("map.zoomIn")} onPress={() => viewpoint.zoomBy(1)} />
      <CompassButton viewpoint={viewpoint} />
    </>
  );
}
