import { driverSchema } from "@twotrack/core/contract/convoy";
import { MAX_LABEL_LENGTH } from "@twotrack/core/convoy/limits";
import type { ReactNode } from "react";
import type { DriverForm } from "../../hooks/useDriverForm";
import { useWords } from "../../hooks/useWords";
import { Field, Notice } from "../ui";

export function DriverFields({ form: { typed, change, submitted } }: { form: DriverForm }): ReactNode {
  const { t } = useWords();
  return (
    <>
      <Field
        label={t("convoy.nickname")}
        value={typed.nickname}
        maxLength={MAX_LABEL_LENGTH}
        autoCapitalize="words"
        error={submitted && !driverSchema.safeParse(typed).success ? t("convoy.nicknameNeeded") : undefined}
        onChangeText={(nickname) => change({ nickname })}
      />
      <Field
        label={t("convoy.vehicleLabel")}
        value={typed.vehicleLabel}
        placeholder={t("convoy.vehicleExample")}
        maxLength={MAX_LABEL_LENGTH}
        onChangeText={(vehicleLabel) => change({ vehicleLabel })}
      />
      <Notice icon="lock-closed" text={t("convoy.privacy")} />
    </>
  );
}
