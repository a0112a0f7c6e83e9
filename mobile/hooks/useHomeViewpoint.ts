import { WORLD } from "@twotrack/core/cells/sheets";
import { useEffect } from "react";
import { useServices } from "../contexts/ServicesContext";
import type { Stop } from "../device/types/system";
import type { Viewpoint } from "../services/maps/viewpoint";
import { useViewpoint } from "./useViewpoint";

const FIRST_ZOOM = 12;
const REMEMBER_AFTER_MS = 500;

/** The home map opens where it was left. The first time, that is at the driver, or else on what the server has. */
export function useHomeViewpoint(): Viewpoint {
  const { lastView, locator, mapServer, schedule } = useServices();
  const viewpoint = useViewpoint();

  useEffect(() => {
    if (lastView.state.camera) return;
    mapServer.catalogue(WORLD).then(
      (world) => world && !locator.state.fix && viewpoint.fit(world.bbox),
      () => undefined,
    );
    const stop = locator.onFix((fix) => {
      stop();
      viewpoint.track(fix);
      if (!viewpoint.panned) viewpoint.follow(FIRST_ZOOM);
    });
    return stop;
  }, [lastView, locator, mapServer, viewpoint]);

  useEffect(() => {
    let cancel: Stop | undefined;
    return viewpoint.store.subscribe(({ view }, before) => {
      if (view === before.view) return;
      // The next screen starts from this view, so only the writing waits.
      lastView.store.setState({ camera: view });
      cancel?.();
      cancel = schedule.after(REMEMBER_AFTER_MS, () => lastView.change({}).catch(() => undefined));
    });
  }, [lastView, schedule, viewpoint]);

  return viewpoint;
}
