import type { Manoeuvre } from "@twotrack/core/contract/route";
import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";
import { WHITE } from "../../constants/theme";

/** Drawn for the right-hand side, and mirrored for the left. */
const STROKES: Record<Manoeuvre["kind"], string> = {
  straight: "M24 43V7M13 17L24 6L35 17",
  keep: "M17 43V29Q17 24 21 20L33 8M20 7H34V21",
  turn: "M11 43V27Q11 18 20 18H39M30 8L40 18L30 28",
  sharp: "M12 43V11Q12 3 19 10L38 30M39 17V31H25",
  uturn: "M37 43V17A10.5 10.5 0 0 0 16 17V34M7 26L16 35L25 26",
  roundabout: "M20 44V35A9 9 0 1 0 20 17A9 9 0 1 0 20 35M27 19L39 7M29 6H40V17",
  arrive: "M13 43V6H38L31 15L38 24H13",
};

export function ManoeuvreArrow({
  kind,
  side,
  turned = 0,
}: Pick<Manoeuvre, "kind" | "side"> & { turned?: number }): ReactNode {
  const transform = side === "left" ? "matrix(-1 0 0 1 48 0)" : `rotate(${turned} 24 24)`;
  return (
    <Svg width={64} height={64} viewBox="0 0 48 48" aria-hidden>
      <Path
        d={STROKES[kind]}
        transform={transform}
        stroke={WHITE}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
