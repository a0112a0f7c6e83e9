import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback } from "react";
import { SurveyFigures } from "../../components/survey/SurveyFigures";
import { Button, Card, EmptyState, List, Page, Pending, Row } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useLoaded } from "../../hooks/useLoaded";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

export function SurveysScreen(): ReactNode {
  const { surveys, surveyor } = useServices();
  const { t, format } = useWords();
  const navigation = useNavigation();
  const begun = useWatch(surveyor, ({ points, walking }) => walking || points.length > 0);
  const load = useCallback(() => surveys.list(), [surveys]);
  const { value: listed, problem, retry } = useLoaded(load, useWatch(surveys).revision);
  return (
    <Page list title={t("survey.title")} subtitle={t("survey.subtitle")}>
      <List
        items={listed ?? []}
        keyOf={({ id }) => id}
        show={(survey) => (
          <Card>
            <Row
              icon="shapes"
              tone="secondary"
              title={survey.name}
              description={format.date(survey.savedAt)}
              onPress={() => navigation.navigate("Survey", { id: survey.id })}
            />
            <SurveyFigures measures={survey} />
          </Card>
        )}
        above={
          <Button
            icon={begun ? "play" : "add"}
            label={t(begun ? "survey.resume" : "survey.new")}
            onPress={() => navigation.navigate("NewSurvey")}
          />
        }
        empty={
          listed ? (
            <EmptyState icon="shapes" title={t("survey.empty")} hint={t("survey.emptyHint")} />
          ) : (
            <Pending problem={problem} retry={retry} />
          )
        }
      />
    </Page>
  );
}
