import { StackActions, useNavigation } from "@react-navigation/native";
import { bboxAround, bboxOf } from "@twotrack/core/geo/bbox";
import { type ReactNode, useEffect, useMemo } from "react";
import { View } from "react-native";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { SurveyFigures } from "../../components/survey/SurveyFigures";
import { surveyorScene } from "../../components/survey/surveyScene";
import { Button, layout, Notice, RoundButton } from "../../components/ui";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

const TAP_ZOOM = 14;
const SITE_M = 250;
const WALK_ZOOM = 17;

function SurveyorPanel({ onWalk }: { onWalk: () => void }): ReactNode {
  const { surveyor, surveys, locator, device } = useServices();
  const { walking, boundary } = useWatch(surveyor);
  const stopsWhenLocked = useWatch(locator, ({ background }) => background === "refused");
  const { t, format } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const { flaw } = boundary;

  async function save(name: string): Promise<void> {
    const id = await surveys.save(name, surveyor.state.boundary);
    await surveyor.clear();
    navigation.dispatch(StackActions.replace("Survey", { id }));
  }
  async function walk(): Promise<void> {
    if ((await locator.ask("foreground")) !== "granted")
      return ask.forSettings({ title: t("map.locationRefused"), body: t("survey.errors.noLocation") });
    await surveyor.walk();
    onWalk();
  }

  async function askName(): Promise<void> {
    await surveyor.pause();
    ask.name({
      title: t("survey.nameIt"),
      initial: t("survey.firstName", { date: format.date(device.clock.now()) }),
      act: save,
    });
  }

  return (
    <>
      <SurveyFigures measures={flaw ? null : boundary} />
      {flaw && (
        <Notice
          icon="information-circle"
          tone={flaw === "crossing" ? "danger" : "primary"}
          text={t(`survey.errors.${flaw}`)}
        />
      )}
      {walking && stopsWhenLocked && <Notice icon="lock-closed" tone="warning" text={t("survey.stopsWhenLocked")} />}
      <View style={layout.row}>
        <Button
          large
          kind="quiet"
          icon={walking ? "pause" : "walk"}
          label={t(walking ? "survey.pause" : "survey.walk")}
          style={layout.fill}
          onPress={() => (walking ? surveyor.pause() : walk())}
        />
        <Button large label={t("common.save")} disabled={flaw !== null} style={layout.fill} onPress={askName} />
      </View>
    </>
  );
}

export function NewSurveyScreen(): ReactNode {
  const { surveyor, locator, faults } = useServices();
  const state = useWatch(surveyor);
  const { t } = useWords();
  const ask = useAsk();
  const viewpoint = useViewpoint();
  const isEmpty = state.points.length === 0;
  useEffect(() => {
    const { walking, points } = surveyor.state;
    const { center, zoom } = viewpoint.state.view;
    if (walking) viewpoint.follow(WALK_ZOOM);
    else if (points.length > 0) viewpoint.fit(bboxOf(points));
    // A home map that is zoomed in shows the site already. From further out, the site is where the driver stands.
    else if (zoom < TAP_ZOOM) viewpoint.fit(bboxAround(locator.state.fix ?? center, SITE_M));
  }, [surveyor, locator, viewpoint]);

  function askClear(): void {
    const choices = [{ label: t("common.discard"), danger: true, act: () => surveyor.clear() }];
    ask.choice({ title: t("survey.clearQuestion"), choices });
  }

  return (
    <MapStage
      {...useMemo(() => surveyorScene(state, t), [state, t])}
      viewpoint={viewpoint}
      onTap={state.walking ? undefined : (place) => void surveyor.add(place).catch(faults.report)}
      onMarkerDrop={(id, place) => void surveyor.move(Number(id), place).catch(faults.report)}
      top={
        <MapTitle title={t("survey.new")} subtitle={t(state.walking ? "survey.walkHint" : "survey.tapHint")}>
          <RoundButton
            icon="trash-outline"
            tone="danger"
            label={t("common.discard")}
            disabled={isEmpty}
            onPress={askClear}
          />
        </MapTitle>
      }
      leftButtons={
        <RoundButton
          icon="arrow-undo"
          label={t("common.undo")}
          repeats
          disabled={isEmpty}
          onPress={() => surveyor.undo()}
        />
      }
      sheet={{ summary: <SurveyorPanel onWalk={() => viewpoint.follow(WALK_ZOOM)} /> }}
    />
  );
}
