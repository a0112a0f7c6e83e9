import type { StaticScreenProps } from "@react-navigation/native";
import type { Route } from "@twotrack/core/contract/route";
import { climbOf } from "@twotrack/core/geo/climb";
import { type ReactNode, useMemo } from "react";
import { partColor } from "../../components/gpx/chain";
import { CutStage } from "../../components/gpx/CutStage";
import { Nudge } from "../../components/gpx/Nudge";
import { WithRoute } from "../../components/gpx/WithRoute";
import { useCuts } from "../../hooks/useCuts";
import { useWords } from "../../hooks/useWords";

const MOST_DAYS = 30;

function Splitting({ route }: { route: Route }): ReactNode {
  const { t, format } = useWords();
  const cuts = useCuts(route, [0.5], true);
  const { line, atM } = cuts;
  const days = useMemo(
    () =>
      [...atM, line.lengthM].map((toM, i) => {
        const fromM = i > 0 ? atM[i - 1] : 0;
        const name = t("gpx.split.day", { number: i + 1 });
        return { fromM, toM, name, ending: `, ${name}`, ...climbOf(line.slice(fromM, toM)) };
      }),
    [line, atM, t],
  );
  const count = days.length;
  const splitInto = (wanted: number): (() => void) | undefined =>
    wanted < 2 || wanted > MOST_DAYS
      ? undefined
      : () => cuts.set(Array.from({ length: wanted - 1 }, (_, i) => (line.lengthM * (i + 1)) / wanted));
  const nights = atM.map((_, i) => ({
    label: t("gpx.split.night", { number: i + 1 }),
    text: String(i + 1),
    color: partColor(i),
  }));
  return (
    <CutStage
      title={t("gpx.split.title")}
      route={route}
      cuts={cuts}
      badges={nights}
      parts={days}
      save={{ label: t("gpx.split.save", { days: count }), name: route.name, disabled: line.lengthM === 0 }}
      summary={
        <Nudge
          title={t("gpx.split.days", { days: count })}
          description={t("gpx.split.average", { metres: line.lengthM / count })}
          less={{ label: t("gpx.split.fewer"), onPress: splitInto(count - 1) }}
          more={{ label: t("gpx.split.more"), onPress: splitInto(count + 1) }}
        />
      }
      details={days.map(({ name, fromM, toM, ascentM, descentM }, i) => (
        <Nudge
          key={name}
          title={name}
          description={`${format.distance(toM - fromM)} · ↑ ${format.height(ascentM)} · ↓ ${format.height(descentM)}`}
          {...(i < nights.length && cuts.nudges(i, nights[i].label))}
        />
      ))}
    />
  );
}

export function SplitRouteScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useWords();
  return <WithRoute id={params.id} title={t("gpx.split.title")} show={(route) => <Splitting route={route} />} />;
}
