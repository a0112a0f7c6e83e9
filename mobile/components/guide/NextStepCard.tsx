import type { Fix } from "@twotrack/core/fixes/fix";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SHADOW } from "../../constants/theme";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { Guidance } from "../../services/guide/guide";
import { type NextStep, nextStepOf } from "../../services/guide/nextStep";
import type { Viewpoint } from "../../services/maps/viewpoint";
import { Gradient, Icon, Label, layout } from "../ui";
import { ManoeuvreArrow } from "./ManoeuvreArrow";

interface NextStepCardProps {
  guidance: Guidance;
  fix: Fix | null;
  viewpoint: Viewpoint;
}

export function NextStepCard({ guidance, fix, viewpoint }: NextStepCardProps): ReactNode {
  return <StepCard step={nextStepOf(useWords(), guidance, fix)} viewpoint={viewpoint} />;
}

interface StepCardProps {
  step: NextStep;
  viewpoint: Viewpoint;
  /** The headline is a distance, as it is with any manoeuvre. */
  figure?: boolean;
  children?: ReactNode;
}

export function StepCard({ step, viewpoint, figure, children }: StepCardProps): ReactNode {
  const { tone, headline, text, note, manoeuvre, bearing, icon } = step;
  const mapHeading = useWatch(viewpoint, ({ view }) => (bearing === undefined ? 0 : Math.round(view.heading)));
  return (
    <Gradient kind={tone} role={tone ? "alert" : undefined} testID="next-step" style={[layout.row, styles.card]}>
      {manoeuvre && <ManoeuvreArrow {...manoeuvre} />}
      {bearing !== undefined && <ManoeuvreArrow kind="straight" turned={bearing - mapHeading} />}
      {icon && <Icon name={icon} size={48} tone="white" />}
      <View style={layout.fill}>
        <Label kind={manoeuvre || figure ? "figure" : "title"} tone="white">
          {headline}
        </Label>
        <Label kind={icon ? "body" : "heading"} tone="white" numberOfLines={icon ? 1 : 3}>
          {text}
        </Label>
        {note ? (
          <Label tone="white" numberOfLines={1}>
            {note}
          </Label>
        ) : null}
        {children}
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 104,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
});
