import { useWindowDimensions } from "react-native";

export function useSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}
