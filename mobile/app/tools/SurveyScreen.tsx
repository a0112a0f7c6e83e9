import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { bboxOf } from "@twotrack/core/geo/bbox";
import { type ReactNode, useCallback, useEffect, useMemo } from "react";
import { View } from "react-native";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { SurveyFigures } from "../../components/survey/SurveyFigures";
import { surveyScene } from "../../components/survey/surveyScene";
import { Button, layout, Pending, RoundButton } from "../../components/ui";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useLoaded } from "../../hooks/useLoaded";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { ListedSurvey } from "../../services/survey/library";

function SurveyPanel({ survey }: { survey: ListedSurvey }): ReactNode {
  const { surveys } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const { id, name } = survey;
  const askName = (): void =>
    ask.name({ title: t("common.rename"), initial: name, act: (next) => surveys.rename(id, next) });
  function askDelete(): void {
    ask.deletion({
      title: t("common.deleteQuestion", { name }),
      act: () => surveys.remove(id).then(navigation.goBack),
    });
  }
  return (
    <>
      <SurveyFigures measures={survey} />
      <View style={layout.row}>
        <RoundButton
          large
          kind="inset"
          icon="trash-outline"
          tone="danger"
          label={t("common.delete")}
          onPress={askDelete}
        />
        <RoundButton large kind="inset" icon="create-outline" label={t("common.rename")} onPress={askName} />
        <Button
          large
          icon="share-outline"
          label={t("survey.export")}
          style={layout.fill}
          onPress={() => surveys.share(id)}
        />
      </View>
    </>
  );
}

export function SurveyScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const { surveys } = useServices();
  const { t, format } = useWords();
  const viewpoint = useViewpoint();
  const load = useCallback(() => surveys.get(params.id), [surveys, params.id]);
  const { value: survey, problem, retry } = useLoaded(load, useWatch(surveys).revision);
  useEffect(() => survey && viewpoint.fit(bboxOf(survey.polygon)), [survey, viewpoint]);
  return (
    <MapStage
      {...useMemo(() => survey && surveyScene(survey.polygon), [survey])}
      viewpoint={viewpoint}
      top={<MapTitle title={survey?.name ?? t("survey.title")} subtitle={survey && format.date(survey.savedAt)} />}
      sheet={{ summary: survey ? <SurveyPanel survey={survey} /> : <Pending problem={problem} retry={retry} /> }}
    />
  );
}
