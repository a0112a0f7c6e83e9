import type { EventCourse } from "@twotrack/core/contract/event";
import { useEffect, useState } from "react";
import { courseBbox } from "../../services/events/courseMap";
import type { Viewpoint } from "../../services/maps/viewpoint";
import { useViewpoint } from "../useViewpoint";

/** Opens on the whole course, and stays put when that changes. */
export function useCourseViewpoint(course: EventCourse): Viewpoint {
  const viewpoint = useViewpoint();
  const [first] = useState(course);
  useEffect(() => {
    if (first.checkpoints.length > 0) viewpoint.fit(courseBbox(first));
  }, [first, viewpoint]);
  return viewpoint;
}
