import type { Xy } from "@twotrack/core/geo/tiles";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";
import { TOUCH } from "../../constants/theme";

/** Android takes two taps within this time for a double tap. */
const BOUNCE_MS = 300;

const usePressed = create<{ at: Xy | null }>(() => ({ at: null }));

export function shieldFromBounce(at: Xy): void {
  usePressed.setState({ at });
}

/**
 * Covers the spot just pressed for a moment. On a rough trail a finger lands twice, and the second tap would hit
 * whatever the first had brought there. It goes last in the app, and in each `Modal`.
 */
export function BounceShield(): ReactNode {
  const { at } = usePressed();
  useEffect(() => {
    if (!at) return;
    const timer = setTimeout(() => usePressed.setState({ at: null }), BOUNCE_MS);
    return () => clearTimeout(timer);
  }, [at]);
  if (!at) return null;
  return (
    <View style={styles.window}>
      <View collapsable={false} style={[styles.shield, { left: at.x, top: at.y }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "box-none" },
  shield: { position: "absolute", width: TOUCH.thumb, height: TOUCH.thumb, margin: -TOUCH.thumb / 2 },
});
