import { useNavigation } from "@react-navigation/native";
import { documentOf } from "@twotrack/core/gpx/courses";
import { reversedCourse } from "@twotrack/core/gpx/reshape";
import type { RowProps } from "../components/ui";
import { useServices } from "../contexts/ServicesContext";
import { paceOn } from "../services/base/pacing";
import { useStartGuidance } from "./useStartGuidance";
import { useWords } from "./useWords";

/** The rows of a saved route's menu that export it or make another line of it. */
export function useGpxActions(id: string, name: string): RowProps[] {
  const { routes, gpx, device } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const startGuidance = useStartGuidance();
  return [
    {
      icon: "share-social",
      title: t("gpx.export"),
      onPress: async () => gpx.share(name, documentOf(await routes.get(id))),
    },
    {
      icon: "swap-vertical",
      title: t("guide.driveReversed"),
      onPress: async () =>
        startGuidance({ name, ...(await reversedCourse(await routes.get(id), paceOn(device.clock))) }),
    },
    { icon: "cut", title: t("gpx.trim.title"), onPress: () => navigation.navigate("TrimRoute", { id }) },
    { icon: "calendar", title: t("gpx.split.title"), onPress: () => navigation.navigate("SplitRoute", { id }) },
  ];
}
