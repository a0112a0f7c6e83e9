import { memo, type ReactNode } from "react";
import { GLASS, SHADOW, SOLID, type Tone, TOUCH } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { Icon, type IconName } from "./Icon";
import { disc } from "./layout";
import { Touchable, type TouchableProps } from "./Touchable";

interface RoundButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** `floating` lies on a map, `glass` on a gradient, and `inset` in a card. */
  kind?: "floating" | "glass" | "inset";
  tone?: Tone;
  /** Large enough for gloves, as a floating one always is. */
  large?: boolean;
  active?: boolean;
}

export const RoundButton = memo(function RoundButton({
  label,
  icon,
  kind = "floating",
  tone,
  large = kind === "floating",
  active,
  children,
  style,
  ...touchable
}: RoundButtonProps): ReactNode {
  const { card, inset } = useColors();
  const ground = active ? SOLID.blue : { floating: card, glass: GLASS, inset }[kind];
  return (
    <Touchable
      aria-label={label}
      {...touchable}
      style={[
        disc(large ? TOUCH.glove : TOUCH.thumb, ground),
        kind === "floating" && { boxShadow: SHADOW.floating },
        style,
      ]}
    >
      {icon ? <Icon name={icon} size={large ? 28 : 22} tone={active || kind === "glass" ? "white" : tone} /> : children}
    </Touchable>
  );
});
