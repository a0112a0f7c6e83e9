import { SIGHT_M } from "@twotrack/core/peaks/terrain";
import { memo, type ReactNode, useState } from "react";
import { View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { FIELD_OF_VIEW, type Lookout } from "../../services/peaks/peakFinder";
import { Label, layout, RoundButton } from "../ui";
import { Slider } from "../ui/Slider";

function LensSlider(): ReactNode {
  const { peakFinder, faults } = useServices();
  const { fieldOfView } = useWatch(peakFinder.lens);
  const { t } = useWords();
  return (
    <View>
      <Label kind="small">{t("peaks.lensHint", { degrees: fieldOfView })}</Label>
      <Slider
        label={t("peaks.lens")}
        minimumValue={FIELD_OF_VIEW.least}
        maximumValue={FIELD_OF_VIEW.most}
        value={fieldOfView}
        onValueChange={(degrees) => void peakFinder.lens.change({ fieldOfView: degrees }).catch(faults.report)}
      />
    </View>
  );
}

interface PeakControlsProps {
  lookout: Lookout;
  hasSensors: boolean;
  /** Given once the skyline has been dragged. */
  onUnshift?: () => void;
}

export const PeakControls = memo(function PeakControls({
  lookout,
  hasSensors,
  onUnshift,
}: PeakControlsProps): ReactNode {
  const { t, format } = useWords();
  const [adjusting, setAdjusting] = useState(false);
  const edge = lookout.mappedM < SIGHT_M ? t("peaks.mapEnds", { distance: format.distance(lookout.mappedM, 100) }) : "";
  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Label kind="strong">{t("peaks.inSight", { count: lookout.peaks.length })}</Label>
          <Label kind="small" tone="muted">
            {t(hasSensors ? "peaks.dragHint" : "peaks.noSensors")} {edge}
          </Label>
        </View>
        {onUnshift && (
          <RoundButton large kind="inset" icon="compass-outline" label={t("peaks.unshift")} onPress={onUnshift} />
        )}
        <RoundButton
          large
          kind="inset"
          icon="aperture"
          label={t("peaks.lens")}
          active={adjusting}
          onPress={() => setAdjusting(!adjusting)}
        />
      </View>
      {adjusting && <LensSlider />}
    </>
  );
});
