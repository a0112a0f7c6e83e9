import { useEffect, useEffectEvent, useState } from "react";
import type { TouchableProps } from "../components/ui";
import { TOUCH } from "../constants/theme";
import { useServices } from "../contexts/ServicesContext";

/** For a button that must be held down. `onLongPress` would give up as soon as the finger moved. */
export function useHold(ms: number, onHeld: () => void, onTooShort?: () => void): [holding: boolean, TouchableProps] {
  const { clock } = useServices().device;
  const [holding, setHolding] = useState(false);
  const held = useEffectEvent(() => {
    setHolding(false);
    onHeld();
  });
  useEffect(() => (holding ? clock.after(ms, () => held()) : undefined), [holding, ms, clock]);
  return [
    holding,
    {
      pressRetentionOffset: TOUCH.slide,
      accessibilityActions: [{ name: "activate" }],
      onAccessibilityAction: onHeld,
      onPressIn: () => setHolding(true),
      onPressOut() {
        if (holding) onTooShort?.();
        setHolding(false);
      },
    },
  ];
}
