import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "../../constants/theme";
import { useLargeText } from "../../contexts/TextGrowthContext";
import { useSideways } from "../../hooks/useSideways";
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
  /** In place of the chevron too, for a row that can be pressed: no button may lie inside another. */
  button?: ReactNode;
}

/** Whether a row's icon stands above its words, which large text needs unless height is the scarcer. */
export function useStackedRows(): boolean {
  const large = useLargeText();
  return !useSideways() && large;
}

export function Row({ icon, tone, title, description, onPress, children, button }: RowProps): ReactNode {
  const large = useLargeText();
  const stacked = useStackedRows();
  const content = (
    <>
      {!stacked && <IconBadge name={icon} tone={tone} />}
      <View style={[layout.fill, large && { paddingVertical: 6 }]}>
        {stacked && <Icon name={icon} tone={tone ?? "primary"} size={28} />}
        <Label kind="strong" numberOfLines={large ? 4 : 2}>
          {title}
        </Label>
        {description ? (
          <Label kind="small" tone="muted">
            {description}
          </Label>
        ) : null}
      </View>
      {children ?? (onPress && !button && <Icon name="chevron-forward" size={20} tone="muted" />)}
    </>
  );
  if (!onPress) return <View style={layout.row}>{content}</View>;
  const row = (
    <Touchable onPress={onPress} style={[layout.row, Boolean(button) && layout.fill]}>
      {content}
    </Touchable>
  );
  if (!button) return row;
  return (
    <View style={layout.row}>
      {row}
      {button}
    </View>
  );
}
