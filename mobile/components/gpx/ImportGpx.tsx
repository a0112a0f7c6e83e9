import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button } from "../ui";

export function ImportGpxButton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { importer } = useServices();
  const { t } = useWords();
  return (
    <Button
      kind="quiet"
      icon="download-outline"
      label={t("gpx.import")}
      style={style}
      onPress={() => importer.pick()}
    />
  );
}

/** Brings up the import screen when a file arrives, whichever screen is showing. */
export function ArrivingGpx(): ReactNode {
  const navigation = useNavigation();
  const file = useWatch(useServices().importer, (state) => state.file);
  useEffect(() => {
    if (file) navigation.navigate("GpxImport", undefined, { pop: true });
  }, [file, navigation]);
  return null;
}
