import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { TouchableProps } from "../components/ui";
import { TOUCH } from "../constants/theme";
import { useServices } from "../contexts/ServicesContext";

/** For a button that must be held down. `onLongPress` would give up as soon as the finger moved. */
export function useHold(ms: number, onHeld: () => void, onTooShort?: () => void): [holding: boolean, TouchableProps] {
  const { clock } = useServices().device;
  const [holding, setHolding] = useState(false);
  // A quick tap can be over before the next render.
  const pressed = useRef(false);
  function press(down: boolean): void {
    pressed.current = down;
    setHolding(down);
  }
  const held = useEffectEvent(() => {
    press(false);
    onHeld();
  });
  useEffect(() => (holding ? clock.after(ms, () => held()) : undefined), [holding, ms, clock]);
  return [
    holding,
    {
      pressRetentionOffset: TOUCH.slide,
      accessibilityActions: [{ name: "activate" }],
      onAccessibilityAction: onHeld,
      onPressIn: () => press(true),
      onPressOut() {
        if (pressed.current) onTooShort?.();
        press(false);
      },
    },
  ];
}
