import { type ReactNode, useRef } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useServices } from "../../contexts/ServicesContext";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "children"> {
  /** While its promise is pending further presses are ignored, and its failure is shown to the driver. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const PRESSED: ViewStyle = { transform: [{ scale: 0.96 }], opacity: 0.9 };

export function Touchable({ onPress, style, role = "button", ...pressable }: TouchableProps): ReactNode {
  const { device, faults } = useServices();
  const pending = useRef(false);
  async function press(): Promise<void> {
    if (pending.current || !onPress) return;
    pending.current = true;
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
      onPress={() => void press()}
      style={({ pressed }) => [style, pressed && PRESSED, pressable.disabled && { opacity: 0.45 }]}
    />
  );
}
