import { type Pose, poseOf, steadied } from "@twotrack/core/peaks/pose";
import { useState } from "react";
import { shallow } from "zustand/shallow";
import { useServices } from "../contexts/ServicesContext";
import { useWhileFocused } from "./useWhileFocused";

/** Where the back camera looks, from magnetic north. Level and north on a phone that can't tell. */
export function usePose(): Pose {
  const { motion } = useServices().device;
  const [pose, setPose] = useState<Pose>({ heading: 0, pitch: 0, roll: 0 });
  useWhileFocused(() =>
    motion.watch((attitude) =>
      setPose((shown) => {
        const next = steadied(shown, poseOf(attitude));
        return shallow(shown, next) ? shown : next;
      }),
    ),
  );
  return pose;
}
