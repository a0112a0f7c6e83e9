import { placeOverlay } from "@twotrack/core/peaks/overlay";
import { useServices } from "@twotrack/mobile/contexts/ServicesContext";
import { useWatch } from "@twotrack/mobile/hooks/useWatch";
import { FIELD_OF_VIEW } from "@twotrack/mobile/services/peaks/peakFinder";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import type { SimulatedMotion } from "../../standins/motion";
import { useSwitch } from "../simulator/controls";

const FAR = 4000;

/** What the camera would see: the ground up to the skyline, in the direction in which the phone truly points. */
export function Landscape({ motion }: { motion: SimulatedMotion }): ReactNode {
  const { lookout } = useWatch(useServices().peakFinder);
  const { width, height } = useWindowDimensions();
  const [heading, pitch, roll] = [useSwitch(motion.heading), useSwitch(motion.pitch), useSwitch(motion.roll)];
  if (!lookout) return null;
  const lens = { width, height, fieldOfView: FIELD_OF_VIEW.usual };
  const { skyline } = placeOverlay(lookout.skyline, [], lens, { heading: heading + lookout.declination, pitch });
  return (
    <svg
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      style={{ position: "absolute", width, height, background: "linear-gradient(#3B82D6, #DCEBFA 60%)" }}
    >
      <linearGradient id="haze" x2="0" y2="0.12">
        <stop stopColor="#72879B" />
        <stop offset="1" stopColor="#33502F" />
      </linearGradient>
      <polygon
        fill="url(#haze)"
        transform={`rotate(${-roll})`}
        points={`${skyline.map(({ x, y }) => `${x},${y}`).join(" ")} ${FAR},${FAR} ${-FAR},${FAR}`}
      />
    </svg>
  );
}
