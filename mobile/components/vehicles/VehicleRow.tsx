import type { Vehicle, VehicleKind } from "@twotrack/core/contract/vehicle";
import type { ReactNode } from "react";
import { useWords } from "../../hooks/useWords";
import { SIZES, sizeText } from "../../services/vehicles/sizes";
import { type IconName, Row, type RowProps } from "../ui";

export const VEHICLE_ICONS: Record<VehicleKind, IconName> = {
  "4x4": "car",
  truck: "bus",
  atv: "car-sport",
  enduro: "bicycle",
};

export function VehicleRow({ vehicle, ...row }: { vehicle: Vehicle } & Pick<RowProps, "tone" | "onPress">): ReactNode {
  const { t, format } = useWords();
  const [width, height, weight] = SIZES.map((size) => sizeText(size, vehicle[size], format));
  return (
    <Row
      {...row}
      icon={VEHICLE_ICONS[vehicle.kind]}
      title={vehicle.name}
      description={`${t(`vehicles.kinds.${vehicle.kind}`)} · ${width} × ${height} · ${weight}`}
    />
  );
}
