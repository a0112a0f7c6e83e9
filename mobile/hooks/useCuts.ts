import type { Route } from "@twotrack/core/contract/route";
import { clamp, type LatLon } from "@twotrack/core/geo/point";
import { RouteLine } from "@twotrack/core/guidance/routeLine";
import { leastBy } from "@twotrack/core/work/collections";
import { useMemo, useState } from "react";
import { shallow } from "zustand/shallow";
import type { NudgeStep } from "../components/gpx/Nudge";
import { useAskBeforeLeaving } from "./useAskBeforeLeaving";
import { useWords } from "./useWords";

/** Places along a route that the driver can move, but not past each other. */
export interface Cuts {
  line: RouteLine;
  atM: number[];
  set: (atM: number[]) => void;
  drop: (index: number, place: LatLon) => void;
  nudges: (index: number, name: string) => { less: NudgeStep; more: NudgeStep };
}

const STEPS = 100;

/** `shares` are where they begin. With `inside`, they keep clear of the route's ends too. */
export function useCuts({ geometry }: Route, shares: number[], inside: boolean = false): Cuts {
  const { t } = useWords();
  const line = useMemo(() => new RouteLine(geometry), [geometry]);
  const firstM = shares.map((share) => share * line.lengthM);
  const [atM, set] = useState(firstM);
  useAskBeforeLeaving(!shallow(atM, firstM));
  const stepM = line.lengthM / STEPS;
  const apartM = Math.min(stepM, 100);

  function allowed(index: number, metres: number): number {
    const marginM = inside ? apartM : 0;
    const lowest = index > 0 ? atM[index - 1] + apartM : marginM;
    return clamp(metres, lowest, index < atM.length - 1 ? atM[index + 1] - apartM : line.lengthM - marginM);
  }
  const move = (index: number, metres: number): void =>
    set(atM.map((cutM, i) => (i === index ? allowed(index, metres) : cutM)));
  function nudge(index: number, byM: number, label: string): NudgeStep {
    const stuck = allowed(index, atM[index] + byM) === atM[index];
    return { label, onPress: stuck ? undefined : () => move(index, atM[index] + byM) };
  }
  return {
    line,
    atM,
    set,
    drop(index, place) {
      // Where the route passes twice, the cut stays on the leg that it was on.
      const passes = line.passesNear(place, line.match(place).offM + 20);
      move(index, leastBy(passes, ({ alongM }) => Math.abs(alongM - atM[index]))?.alongM ?? atM[index]);
    },
    nudges: (index, name) => ({
      less: nudge(index, -stepM, t("gpx.earlier", { name })),
      more: nudge(index, stepM, t("gpx.later", { name })),
    }),
  };
}
