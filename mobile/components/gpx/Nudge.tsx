import type { ReactNode } from "react";
import { View } from "react-native";
import { Label, layout, RoundButton } from "../ui";

export interface NudgeStep {
  label: string;
  /** Left out where it can go no further. */
  onPress?: () => void;
}

interface NudgeProps {
  title: string;
  description: string;
  less?: NudgeStep;
  more?: NudgeStep;
}

export function Nudge({ title, description, less, more }: NudgeProps): ReactNode {
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Label kind="strong">{title}</Label>
        <Label kind="small" tone="muted">
          {description}
        </Label>
      </View>
      {less && <RoundButton kind="inset" icon="remove" repeats disabled={!less.onPress} {...less} />}
      {more && <RoundButton kind="inset" icon="add" repeats disabled={!more.onPress} {...more} />}
    </View>
  );
}
