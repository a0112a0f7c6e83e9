import type { StaticScreenProps } from "@react-navigation/native";
import { fittedName } from "@twotrack/core/contract/basics";
import type { Route } from "@twotrack/core/contract/route";
import { type ReactNode, useMemo } from "react";
import { CutStage } from "../../components/gpx/CutStage";
import { Nudge } from "../../components/gpx/Nudge";
import { WithRoute } from "../../components/gpx/WithRoute";
import { SOLID } from "../../constants/theme";
import { useCuts } from "../../hooks/useCuts";
import { useWords } from "../../hooks/useWords";

function Trimming({ route }: { route: Route }): ReactNode {
  const { t } = useWords();
  const cuts = useCuts(route, [0, 1]);
  const [fromM, toM] = cuts.atM;
  const ends = [
    { label: t("route.start"), text: "A", color: SOLID.green },
    { label: t("route.finish"), text: "B", color: SOLID.red },
  ];
  const cutOffM = [fromM, cuts.line.lengthM - toM];
  return (
    <CutStage
      title={t("gpx.trim.title")}
      route={route}
      cuts={cuts}
      badges={ends}
      parts={useMemo(() => [{ fromM, toM }], [fromM, toM])}
      save={{
        label: t("gpx.trim.save", { metres: toM - fromM }),
        name: fittedName(route.name, ` (${t("gpx.trim.trimmed")})`),
        disabled: cutOffM.every((metres) => metres < 1),
      }}
      summary={ends.map(({ label }, i) => (
        <Nudge
          key={label}
          title={label}
          description={t("gpx.trim.cutOff", { metres: cutOffM[i] })}
          {...cuts.nudges(i, label)}
        />
      ))}
    />
  );
}

export function TrimRouteScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useWords();
  return <WithRoute id={params.id} title={t("gpx.trim.title")} show={(route) => <Trimming route={route} />} />;
}
