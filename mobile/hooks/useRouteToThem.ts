import { AppError } from "@twotrack/core/contract/error";
import { planRescue } from "@twotrack/core/convoy/rescue";
import { bearing, distanceM, type LatLon } from "@twotrack/core/geo/point";
import { toast } from "../components/ui";
import { useServices } from "../contexts/ServicesContext";
import { paceOn } from "../services/base/pacing";
import { compassPoint } from "../services/guide/phrases";
import { useStartGuidance } from "./useStartGuidance";
import { useWords } from "./useWords";

const BESIDE_TRAIL_M = 20;

export function useRouteToThem(): (name: string, place: LatLon) => Promise<void> {
  const { reader, trip, locator, convoys, device } = useServices();
  const wording = useWords();
  const startGuidance = useStartGuidance();
  return async (name, place) => {
    const here = locator.state.fix ?? convoys.state.ride?.beacon.lastKnown;
    if (!here) throw new AppError("convoy.noOwnPosition");
    const { course, leavesTrailAt } = await planRescue(reader, trip.profileNow(), here, place, paceOn(device.clock));
    await startGuidance({ ...course, name });

    // With no trail at all, the next step says the same.
    if (!leavesTrailAt) return;
    const metres = distanceM(leavesTrailAt, place);
    const degrees = Math.round(bearing(leavesTrailAt, place));
    const rest = { distance: wording.format.distance(metres, 10), direction: compassPoint(wording, degrees), degrees };
    if (metres > BESIDE_TRAIL_M) toast(wording.t("convoy.lastStretch", rest), "info");
  };
}
