import { useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import type { Permitted } from "../device/types/permitted";
import type { Permission } from "../device/types/system";

/** Undefined until known. Looks again whenever the driver comes back, as from the phone's Settings. */
export function usePermission(ability: Permitted, { ask }: { ask: boolean }): Permission | undefined {
  const { device, faults } = useServices();
  const [permission, setPermission] = useState<Permission>();
  useEffect(() => {
    const learn = (answer: Promise<Permission>): void => void answer.then(setPermission, faults.report);
    learn(ask ? ability.ask() : ability.permission());
    return device.onScreen.watch((onScreen) => onScreen && learn(ability.permission()));
  }, [ability, ask, device, faults]);
  return permission;
}
