import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TOUCH } from "../../constants/theme";
import { useWords } from "../../hooks/useWords";
import { Card, Label, layout, RoundButton } from "../ui";

/** What a header is to other screens. `children` are round buttons. */
export function MapTitle({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}): ReactNode {
  const { t } = useWords();
  return (
    <View style={[layout.row, layout.seeThrough, styles.row]}>
      <RoundButton icon="arrow-back" label={t("common.back")} onPress={useNavigation().goBack} />
      <Card floating style={[layout.fill, styles.card]}>
        <Label kind="strong" role="heading" numberOfLines={2}>
          {title}
        </Label>
        {subtitle ? (
          <Label kind="small" tone="muted">
            {subtitle}
          </Label>
        ) : null}
      </Card>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8 },
  card: { minHeight: TOUCH.glove, justifyContent: "center", gap: 0, paddingVertical: 6 },
});
