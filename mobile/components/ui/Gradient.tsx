import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { GRADIENTS } from "../../constants/theme";

export function Gradient({ kind = "brand", ...view }: ViewProps & { kind?: keyof typeof GRADIENTS }): ReactNode {
  return <LinearGradient {...view} colors={GRADIENTS[kind]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} />;
}
