import type { RouteSummary } from "@twotrack/core/contract/route";
import type { ReactNode } from "react";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDownloadCorridor } from "../../hooks/useDownloadCorridor";
import { useGpxActions } from "../../hooks/useGpxActions";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { CloudSwitch } from "../cloud/CloudSwitch";
import { Row, type RowProps, ToggleRow } from "../ui";

interface RouteActionsProps {
  route: RouteSummary;
  /** An action has been chosen, so a menu that holds these should close. */
  onDone?: () => void;
  onDeleted?: () => void;
}

/** What can be done with a saved route, from its own screen and from the list. */
export function RouteActions({ route, onDone, onDeleted }: RouteActionsProps): ReactNode {
  const { id, name, cloud } = route;
  const { routes, shownRoutes } = useServices();
  const { t } = useWords();
  const ask = useAsk();
  const downloadCorridor = useDownloadCorridor();
  const shown = useWatch(shownRoutes, ({ ids }) => ids.includes(id));

  function askName(): void {
    ask.name({ title: t("common.rename"), initial: name, act: (typed) => routes.change(id, { name: typed }) });
  }
  function askDelete(): void {
    ask.deletion({
      title: t("common.deleteQuestion", { name }),
      body: t(cloud ? "cloud.deleteHint" : "route.deleteHint"),
      act: () => routes.remove(id).then(onDeleted),
    });
  }
  const actions: RowProps[] = [
    ...useGpxActions(id, name),
    {
      icon: "cloud-download",
      title: t("areas.alongRoute"),
      onPress: async () => downloadCorridor(name, (await routes.get(id)).geometry),
    },
    { icon: "text", tone: "muted", title: t("common.rename"), onPress: askName },
    { icon: "trash", tone: "danger", title: t("common.delete"), onPress: askDelete },
  ];

  return (
    <>
      <CloudSwitch route={route} />
      <ToggleRow
        icon="map"
        tone="secondary"
        title={t("route.showOnMap")}
        value={shown}
        onChange={(show) => shownRoutes.show(id, show)}
      />
      {actions.map(({ onPress, ...row }) => (
        <Row
          key={row.title}
          {...row}
          onPress={() => {
            onDone?.();
            return onPress?.();
          }}
        />
      ))}
    </>
  );
}
