import { useServices } from "../../contexts/ServicesContext";
import { isPassing } from "../../services/base/api";
import { useWhileFocused } from "../useWhileFocused";

/** Syncs an event whenever its screen comes to the front. With no signal the screen shows what the phone holds. */
export function useFreshEvent(id?: string): void {
  const { events, connection, faults } = useServices();
  useWhileFocused(() => {
    if (connection.state.online)
      events.sync.refresh(id).catch((error: unknown) => isPassing(error) || faults.report(error));
  });
}
