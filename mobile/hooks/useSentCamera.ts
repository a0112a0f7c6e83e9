import type { Camera } from "@twotrack/core/geo/camera";
import { useState } from "react";
import type { Viewpoint } from "../services/maps/viewpoint";
import { useWatch } from "./useWatch";

/** Where a map was last sent. A map that takes over from another starts on what that one showed. */
export function useSentCamera(viewpoint: Viewpoint): Camera {
  const [first] = useState(viewpoint.state);
  return useWatch(viewpoint, ({ camera }) => (camera === first.camera ? first.view : camera));
}
