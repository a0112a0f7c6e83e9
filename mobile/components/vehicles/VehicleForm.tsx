import { MAX_NAME_LENGTH } from "@twotrack/core/contract/basics";
import { VEHICLE_PRESETS, VEHICLE_RANGES, vehicleSchema } from "@twotrack/core/contract/vehicle";
import { type ReactNode, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWords } from "../../hooks/useWords";
import type { VehicleDraft } from "../../services/vehicles/garage";
import { readSize, type Size, SIZES, sizeText, sizeUnit, typedSize } from "../../services/vehicles/sizes";
import { SideBySide } from "../forms/SideBySide";
import { Card, Field, Label, Segmented } from "../ui";

/** Whatever is valid is stored as it is typed, so leaving the screen loses nothing. */
export function VehicleForm({ id, vehicle }: { id: string; vehicle: VehicleDraft }): ReactNode {
  const { vehicles, faults } = useServices();
  const { t, format } = useWords();
  const [typed, setTyped] = useState<Partial<Record<Size | "name", { text: string; valid: boolean }>>>({});

  function type(field: Size | "name", text: string): void {
    const { success, data } = vehicleSchema.shape[field].safeParse(
      field === "name" ? text : readSize(field, text, format),
    );
    setTyped({ ...typed, [field]: { text, valid: success } });
    if (success) vehicles.change(id, { [field]: data }).catch(faults.report);
  }
  function rangeOf(size: Size): string {
    const [least, most] = VEHICLE_RANGES[size].map((bound) => sizeText(size, bound, format));
    return t("vehicles.range", { least, most, kept: sizeText(size, vehicle[size], format) });
  }

  return (
    <Card>
      <Field
        label={t("common.name")}
        value={typed.name?.text ?? vehicle.name}
        error={typed.name?.valid === false ? t("common.nameNeeded") : undefined}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={(text) => type("name", text)}
      />
      <Segmented
        label={t("vehicles.kind")}
        options={t("vehicles.kinds", { returnObjects: true })}
        value={vehicle.kind}
        onChange={async (kind) => {
          if (kind === vehicle.kind) return;
          await vehicles.change(id, VEHICLE_PRESETS[kind]);
          setTyped({ name: typed.name });
        }}
      />
      <Label kind="small" tone="muted">
        {t("vehicles.sizeHint")}
      </Label>
      <SideBySide>
        {SIZES.map((size) => (
          <Field
            key={size}
            label={`${t(`vehicles.sizes.${size}`)} (${sizeUnit(size, format).name})`}
            value={typed[size]?.text ?? typedSize(size, vehicle[size], format)}
            error={typed[size]?.valid === false ? rangeOf(size) : undefined}
            inputMode="decimal"
            maxLength={8}
            selectTextOnFocus
            onChangeText={(text) => type(size, text)}
          />
        ))}
      </SideBySide>
    </Card>
  );
}
