import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback } from "react";
import { Button, Card, EmptyState, Failure, List, Loading, Page, Row } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useLoaded } from "../../hooks/useLoaded";
import { useOpenPlanner } from "../../hooks/useOpenPlanner";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

export function RoutesScreen(): ReactNode {
  const { routes: library, planner } = useServices();
  const { t, format } = useWords();
  const navigation = useNavigation();
  const openPlanner = useOpenPlanner();
  const { problem, retry } = useLoaded(useCallback(() => library.list(), [library]));
  const { routes } = useWatch(library);
  const unsaved = useWatch(planner, () => planner.hasUnsavedWork);
  const unread = problem ? <Failure problem={problem} retry={retry} /> : <Loading />;
  return (
    <Page list title={t("route.title")} subtitle={t("route.subtitle")}>
      <List
        items={routes ?? []}
        keyOf={({ id }) => id}
        show={({ id, name, distanceM, ascentM, updatedAt }) => (
          <Card>
            <Row
              icon="trail-sign"
              tone="secondary"
              title={name}
              description={`${format.distance(distanceM)} · ↑ ${format.height(ascentM)} · ${format.date(updatedAt)}`}
              onPress={() => navigation.navigate("Route", { id })}
            />
          </Card>
        )}
        above={
          <>
            <Button icon="add" label={t("map.plan")} onPress={() => openPlanner([])} />
            {unsaved && (
              <Card>
                <Row
                  icon="create"
                  tone="warning"
                  title={t("planner.unsaved")}
                  description={t("planner.keepPlan")}
                  onPress={() => navigation.navigate("Planner")}
                />
              </Card>
            )}
          </>
        }
        empty={routes ? <EmptyState icon="trail-sign" title={t("route.empty")} hint={t("route.emptyHint")} /> : unread}
      />
    </Page>
  );
}
