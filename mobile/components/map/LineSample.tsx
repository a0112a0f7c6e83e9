import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";
import type { MapLine } from "../../device/types/flatMap";

const WIDTH = 3.5;

/** A short stretch of a line, for a legend. `children` are drawn over it. */
export function LineSample({
  color,
  dash,
  children,
}: Pick<MapLine, "color" | "dash"> & { children?: ReactNode }): ReactNode {
  return (
    <Svg width={40} height={12}>
      <Path d="M0 6H40" stroke={color} strokeWidth={WIDTH} strokeDasharray={dash?.map((widths) => widths * WIDTH)} />
      {children}
    </Svg>
  );
}
