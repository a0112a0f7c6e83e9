import { useServices } from "../contexts/ServicesContext";
import { usePermission } from "./usePermission";
import { useWatch } from "./useWatch";

/** The refusal, if any, that would keep an SOS from a driver whose screen is locked. */
export function useLockedScreenRisk(): "backgroundRefused" | "notificationsRefused" | null {
  const { device, locator } = useServices();
  const noBackground = useWatch(locator, ({ background }) => background === "refused");
  const noNotifications = usePermission(device.notifications, { ask: false }) === "refused";
  if (noBackground) return "backgroundRefused";
  return noNotifications ? "notificationsRefused" : null;
}
