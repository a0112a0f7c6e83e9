import type { ReactNode } from "react";
import { Card, Row, type RowProps, Segmented, type SegmentedProps } from "../ui";

export function ChoiceCard<Value extends string>({
  icon,
  tone,
  ...choice
}: Pick<RowProps, "icon" | "tone"> & SegmentedProps<Value>): ReactNode {
  return (
    <Card>
      <Row icon={icon} tone={tone} title={choice.label} />
      <Segmented {...choice} />
    </Card>
  );
}
