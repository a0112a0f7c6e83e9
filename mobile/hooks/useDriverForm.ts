import { type Driver, driverSchema } from "@twotrack/core/contract/convoy";
import { MAX_LABEL_LENGTH } from "@twotrack/core/convoy/limits";
import { useState } from "react";
import { useServices } from "../contexts/ServicesContext";

export interface DriverForm {
  typed: Driver;
  change: (change: Partial<Driver>) => void;
  /** Whether mistakes are to be pointed out yet. */
  submitted: boolean;
  submit: () => Driver | undefined;
}

export function useDriverForm(): DriverForm {
  const { convoys, account } = useServices();
  const [submitted, setSubmitted] = useState(false);
  const [typed, setTyped] = useState<Driver>(
    convoys.state.driver ?? {
      nickname: account.state.user?.displayName.slice(0, MAX_LABEL_LENGTH) ?? "",
      vehicleLabel: "",
    },
  );
  return {
    typed,
    submitted,
    change: (change) => setTyped({ ...typed, ...change }),
    submit() {
      setSubmitted(true);
      return driverSchema.safeParse(typed).data;
    },
  };
}
