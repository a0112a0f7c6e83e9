import { useNavigation } from "@react-navigation/native";
import { useServices } from "../contexts/ServicesContext";
import type { GuidedCourse } from "../services/guide/guide";

export function useStartGuidance(): (course: GuidedCourse) => Promise<void> {
  const { guide, locator } = useServices();
  const navigation = useNavigation();
  return async (course) => {
    await locator.askBeforeDriving();
    await guide.start(course);
    navigation.navigate("Navigation", undefined, { pop: true });
  };
}
