import { bearing } from "@twotrack/core/geo/point";
import { nextManoeuvreIndex } from "@twotrack/core/guidance/prompts";
import { isOffTrack } from "@twotrack/core/guidance/step";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type GRADIENTS, RADIUS, SHADOW } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { Guidance } from "../../services/guide/guide";
import { compassPoint, instruction } from "../../services/guide/phrases";
import type { Viewpoint } from "../../services/maps/viewpoint";
import { Gradient, Icon, Label, layout } from "../ui";
import { ManoeuvreArrow } from "./ManoeuvreArrow";

function StepCard({
  kind,
  picture,
  children,
}: {
  kind?: keyof typeof GRADIENTS;
  picture: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Gradient kind={kind} role={kind ? "alert" : undefined} testID="next-step" style={[layout.row, styles.card]}>
      {picture}
      <View style={layout.fill}>{children}</View>
    </Gradient>
  );
}

export function NextStepCard({
  guidance: { course, line, state },
  viewpoint,
}: {
  guidance: Guidance;
  viewpoint: Viewpoint;
}): ReactNode {
  const wording = useWords();
  const { t, format } = wording;
  const { fix } = useWatch(useServices().locator);
  const mapHeading = useWatch(viewpoint, ({ view }) => Math.round(view.heading));
  const { nearest, progress } = state;

  if (state.arrived || !fix || !nearest) {
    return (
      <StepCard
        kind={state.arrived ? "success" : undefined}
        picture={<Icon name={state.arrived ? "flag" : "locate"} size={48} tone="white" />}
      >
        <Label kind="title" tone="white">
          {t(state.arrived ? "guide.arrived" : "map.waitingForGps")}
        </Label>
        <Label tone="white" numberOfLines={1}>
          {course.name}
        </Label>
      </StepCard>
    );
  }
  if (isOffTrack(state) || state.joinedAtM === null) {
    const back = bearing(fix, line.pointAt(nearest.alongM));
    return (
      <StepCard
        kind={isOffTrack(state) ? "danger" : undefined}
        picture={<ManoeuvreArrow kind="straight" turned={back - mapHeading} />}
      >
        <Label kind="title" tone="white">
          {t(isOffTrack(state) ? "guide.offTrack" : "guide.joinRoute")}
        </Label>
        <Label kind="heading" tone="white">
          {t("guide.wayBack", { distance: format.distance(nearest.offM, 5), direction: compassPoint(wording, back) })}
        </Label>
      </StepCard>
    );
  }
  const next = course.manoeuvres[nextManoeuvreIndex(course.manoeuvres, progress.alongM)] ?? {
    kind: "arrive",
    atM: line.lengthM,
  };
  return (
    <StepCard picture={<ManoeuvreArrow {...next} />}>
      <Label kind="figure" tone="white">
        {format.distance(Math.max(next.atM - progress.alongM, 0), 10)}
      </Label>
      <Label kind="heading" tone="white">
        {instruction(wording, next)}
      </Label>
      {next.onto ? (
        <Label tone="white" numberOfLines={1}>
          {next.onto}
        </Label>
      ) : null}
    </StepCard>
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
