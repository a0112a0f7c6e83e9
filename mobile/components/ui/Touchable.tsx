import { type ReactNode, useRef } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { shieldFromBounce } from "./BounceShield";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "children"> {
  /** While its promise is pending further presses are ignored, and its failure is shown to the driver. */
  onPress?: () => unknown;
  /** Is tapped several times in quick succession on purpose, as zoom is. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const PRESSED: ViewStyle = { transform: [{ scale: 0.96 }], opacity: 0.9 };

export function Touchable({ onPress, repeats, style, role = "button", ...pressable }: TouchableProps): ReactNode {
  const { device, faults } = useServices();
  const pending = useRef(false);
  async function press({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Promise<void> {
    if (pending.current || !onPress) return;
    pending.current = true;
    // A press by keyboard or screen reader has no place.
    if (!repeats && pageX) shieldFromBounce({ x: pageX, y: pageY });
    device.system.haptic("tap");
    try {
      await onPress();
    } catch (error) {
      faults.report(error);
    }
    pending.current = false;
  }
  return (
    <Pressable
      {...pressable}
      role={role}
      onPress={(event) => void press(event)}
      style={({ pressed }) => [style, pressed && PRESSED, pressable.disabled && { opacity: 0.45 }]}
    />
  );
}
