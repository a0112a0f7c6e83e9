import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "../../constants/theme";
import { Icon, IconBadge, type IconName } from "./Icon";
import { Label } from "./Label";
import { layout } from "./layout";
import { Touchable } from "./Touchable";

export interface RowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string;
  onPress?: () => unknown;
  /** In place of the chevron. */
  children?: ReactNode;
}

export function Row({ icon, tone, title, description, onPress, children }: RowProps): ReactNode {
  const content = (
    <>
      <IconBadge name={icon} tone={tone} />
      <View style={layout.fill}>
        <Label kind="strong" numberOfLines={2}>
          {title}
        </Label>
        {description ? (
          <Label kind="small" tone="muted">
            {description}
          </Label>
        ) : null}
      </View>
      {children ?? (onPress && <Icon name="chevron-forward" size={20} tone="muted" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={layout.row}>
      {content}
    </Touchable>
  ) : (
    <View style={layout.row}>{content}</View>
  );
}
