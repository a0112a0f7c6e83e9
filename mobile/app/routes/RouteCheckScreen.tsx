import type { StaticScreenProps } from "@react-navigation/native";
import type { RouteCheck } from "@twotrack/core/routing/check";
import type { ReactNode } from "react";
import { Breakdown } from "../../components/check/Breakdown";
import { CheckStatus } from "../../components/check/CheckStatus";
import { EntryGroups } from "../../components/check/EntryGroups";
import { EntryStepper } from "../../components/check/EntryStepper";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { usePanel } from "../../components/map/Panel";
import { Button, Failure, Segmented } from "../../components/ui";
import { type CheckView, useCheckView } from "../../hooks/useCheckView";
import { useDownloadCorridor } from "../../hooks/useDownloadCorridor";
import type { Loaded } from "../../hooks/useLoaded";
import { useRouteCheck } from "../../hooks/useRouteCheck";
import { useSavedRoute } from "../../hooks/useSavedRoute";
import { useWords } from "../../hooks/useWords";

function CheckSummary({ check, view }: { check: Loaded<RouteCheck | undefined>; view: CheckView }): ReactNode {
  const { t } = useWords();
  const { open } = usePanel();
  const { entries, picked, pick } = view;
  if (entries && picked)
    return (
      <EntryStepper
        entries={entries[picked.group]}
        index={picked.index}
        onStep={(index) => pick({ ...picked, index })}
        onClose={() => pick()}
      />
    );
  return (
    <>
      {check.value && (
        <>
          <Segmented
            label={t("check.colourBy")}
            options={t("check.colourings", { returnObjects: true })}
            value={view.colouring}
            onChange={view.colourBy}
          />
          <Breakdown check={check.value} shares={view.shares} patterned={view.colouring === "difficulty"} />
        </>
      )}
      <CheckStatus {...check} onPress={open} />
    </>
  );
}

export function RouteCheckScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useWords();
  const { value: route, problem, retry } = useSavedRoute(params.id);
  const check = useRouteCheck(route);
  const view = useCheckView(route, check.value);
  const downloadCorridor = useDownloadCorridor();
  const download = route && check.value?.unchecked.some(({ cause }) => cause === "noMap") && (
    <Button
      kind="quiet"
      icon="cloud-download"
      label={t("areas.alongRoute")}
      onPress={() => downloadCorridor(route.name, route.geometry)}
    />
  );
  return (
    <MapStage
      {...view.map}
      top={<MapTitle title={t("check.title")} subtitle={route?.name} />}
      sheet={{
        summary: problem ? <Failure problem={problem} retry={retry} /> : <CheckSummary check={check} view={view} />,
        details: view.entries && !view.picked && (
          <>
            {download}
            <EntryGroups entries={view.entries} onPick={view.pick} />
          </>
        ),
      }}
    />
  );
}
