import { fittedName } from "@twotrack/core/contract/basics";
import { type Driver, driverSchema } from "@twotrack/core/contract/convoy";
import { MAX_LABEL_LENGTH } from "@twotrack/core/convoy/limits";
import { useServices } from "../contexts/ServicesContext";
import type { Input } from "./useForm";
import { useWords } from "./useWords";

/** How the others in a convoy know this driver, as last typed. */
export function useDriverInputs(): Record<keyof Driver, Input<string>> {
  const { convoys, account } = useServices();
  const { t } = useWords();
  const { driver } = convoys.state;
  return {
    nickname: {
      label: t("convoy.nickname"),
      initial: driver?.nickname ?? fittedName(account.state.user?.displayName ?? "", "", MAX_LABEL_LENGTH),
      maxLength: MAX_LABEL_LENGTH,
      autoCapitalize: "words",
      error: t("convoy.nicknameNeeded"),
      read: (text) => driverSchema.shape.nickname.safeParse(text).data,
    },
    vehicleLabel: {
      label: t("convoy.vehicleLabel"),
      initial: driver?.vehicleLabel ?? "",
      maxLength: MAX_LABEL_LENGTH,
      placeholder: t("convoy.vehicleExample"),
      read: (text) => driverSchema.shape.vehicleLabel.safeParse(text).data ?? "",
    },
  };
}
