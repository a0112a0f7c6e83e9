import NativeSlider, { type SliderProps } from "@react-native-community/slider";
import type { ReactNode } from "react";
import { SOLID, TOUCH } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";

export function Slider({ label, ...slider }: Omit<SliderProps, "ref"> & { label: string }): ReactNode {
  const { primary, muted } = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuemin={slider.minimumValue ?? 0}
      aria-valuemax={slider.maximumValue}
      aria-valuenow={slider.value}
      step={1}
      tapToSeek
      minimumTrackTintColor={primary}
      maximumTrackTintColor={`${muted}66`}
      thumbTintColor={SOLID.blue}
      style={{ height: TOUCH.thumb }}
      {...slider}
    />
  );
}
