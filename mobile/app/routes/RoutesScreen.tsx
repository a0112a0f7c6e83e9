import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from "react";
import { NewRouteButtons } from "../../components/routes/NewRouteButtons";
import { RouteCard } from "../../components/routes/RouteCard";
import { Card, EmptyState, List, Page, Pending, Row, SearchField } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useLoaded } from "../../hooks/useLoaded";
import { useWatch } from "../../hooks/useWatch";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { useWords } from "../../hooks/useWords";
import { namedLike } from "../../services/routes/search";

function UnsavedPlan(): ReactNode {
  const { planner } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    useWatch(planner, () => planner.hasUnsavedWork) && (
      <Card>
        <Row
          icon="create"
          tone="warning"
          title={t("planner.unsaved")}
          description={t("planner.keepPlan")}
          onPress={() => navigation.navigate("Planner")}
        />
      </Card>
    )
  );
}

export function RoutesScreen(): ReactNode {
  const { routes: library, cloudRoutes } = useServices();
  useWhileFocused(() => cloudRoutes.watch());
  const { t } = useWords();
  const { problem, retry } = useLoaded(useCallback(() => library.list(), [library]));
  const { routes } = useWatch(library);
  const [typed, setTyped] = useState("");
  const [unfoldedId, setUnfoldedId] = useState<string>();

  function nothing(): ReactElement {
    if (!routes) return <Pending problem={problem} retry={retry} />;
    if (routes.length > 0) return <EmptyState icon="search" title={t("route.noMatch")} hint={t("route.noMatchHint")} />;
    return <EmptyState icon="trail-sign" title={t("route.empty")} hint={t("route.emptyHint")} />;
  }

  return (
    <Page list title={t("route.title")} subtitle={t("route.subtitle")}>
      <List
        items={useMemo(() => namedLike(routes ?? [], typed), [routes, typed])}
        keyOf={({ id }) => id}
        show={(route) => (
          <RouteCard
            route={route}
            unfolded={route.id === unfoldedId}
            onFold={(unfolded) => setUnfoldedId(unfolded ? route.id : undefined)}
          />
        )}
        above={
          <>
            <NewRouteButtons />
            <UnsavedPlan />
            {Boolean(routes?.length) && <SearchField label={t("route.search")} value={typed} onChangeText={setTyped} />}
          </>
        }
        empty={nothing()}
      />
    </Page>
  );
}
