import { useNavigation } from "@react-navigation/native";
import type { Route } from "@twotrack/core/contract/route";
import { documentOf } from "@twotrack/core/gpx/courses";
import { reversedCourse } from "@twotrack/core/gpx/reshape";
import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useStartGuidance } from "../../hooks/useStartGuidance";
import { useWords } from "../../hooks/useWords";
import { Row } from "../ui";

/** Rows for a saved route's menu. `onDone` closes that. */
export function GpxActions({ id, onDone }: { id: string; onDone?: () => void }): ReactNode {
  const { routes, gpx } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const startGuidance = useStartGuidance();
  const withRoute = (act: (route: Route) => Promise<void>) => (): Promise<void> =>
    routes.get(id).then(act).finally(onDone);
  const opening = (screen: "TrimRoute" | "SplitRoute") => (): void => {
    onDone?.();
    navigation.navigate(screen, { id });
  };
  return (
    <>
      <Row
        icon="share-outline"
        title={t("gpx.export")}
        description={t("gpx.exportHint")}
        onPress={withRoute((route) => gpx.share(route.name, documentOf(route)))}
      />
      <Row
        icon="swap-vertical"
        title={t("guide.driveReversed")}
        description={t("guide.driveReversedHint")}
        onPress={withRoute((route) => startGuidance({ name: route.name, ...reversedCourse(route) }))}
      />
      <Row
        icon="cut-outline"
        title={t("gpx.trim.title")}
        description={t("gpx.trim.hint")}
        onPress={opening("TrimRoute")}
      />
      <Row
        icon="calendar-outline"
        title={t("gpx.split.title")}
        description={t("gpx.split.hint")}
        onPress={opening("SplitRoute")}
      />
    </>
  );
}
