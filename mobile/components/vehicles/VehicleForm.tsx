import { MAX_NAME_LENGTH } from "@twotrack/core/contract/basics";
import { VEHICLE_PRESETS, VEHICLE_RANGES, vehicleSchema } from "@twotrack/core/contract/vehicle";
import { type ReactNode, useState } from "react";
import { useAsk } from "../../contexts/AskContext";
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
  const [beforeTyping, setBeforeTyping] = useState(vehicle);
  const ask = useAsk();

  function type(field: Size | "name", text: string): void {
    const { success, data } = vehicleSchema.shape[field].safeParse(
      field === "name" ? text : readSize(field, text, format),
    );
    setTyped({ ...typed, [field]: { text, valid: success } });
    // "295" passes through "2", which must not stay when the whole is refused.
    vehicles.change(id, { [field]: success ? data : beforeTyping[field] }).catch(faults.report);
  }
  async function changeKind(kind: VehicleDraft["kind"]): Promise<void> {
    if (kind === vehicle.kind) return;
    const takeUsual = (): Promise<void> =>
      vehicles.change(id, VEHICLE_PRESETS[kind]).then(() => setTyped({ name: typed.name }));
    if (SIZES.every((size) => vehicle[size] === VEHICLE_PRESETS[vehicle.kind][size])) return takeUsual();
    ask.choice({
      title: t("vehicles.ownSizeQuestion"),
      choices: [
        { label: t("vehicles.keepSize"), act: () => vehicles.change(id, { kind }) },
        { label: t("vehicles.usualSize"), act: takeUsual },
      ],
    });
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
        onFocus={() => setBeforeTyping(vehicle)}
        onChangeText={(text) => type("name", text)}
      />
      <Segmented
        label={t("vehicles.kind")}
        options={t("vehicles.kinds", { returnObjects: true })}
        value={vehicle.kind}
        onChange={changeKind}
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
            onFocus={() => setBeforeTyping(vehicle)}
            onChangeText={(text) => type(size, text)}
          />
        ))}
      </SideBySide>
    </Card>
  );
}
