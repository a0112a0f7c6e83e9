import { useNavigation } from "@react-navigation/native";
import { setStatusBarStyle } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_WIDTH, RADIUS } from "../../constants/theme";
import { ModestText } from "../../contexts/TextGrowthContext";
import { useLowWindow } from "../../hooks/useLowWindow";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { useWords } from "../../hooks/useWords";
import { Gradient } from "./Gradient";
import { Label } from "./Label";
import { layout, onMeasured } from "./layout";
import { RoundButton } from "./RoundButton";
import { SignalBanner } from "./SignalBanner";

interface PageProps {
  title: string;
  subtitle?: string;
  /** Glass buttons at the header's right. */
  actions?: ReactNode;
  /** The content is a `List`, which scrolls by itself. */
  list?: boolean;
  children: ReactNode;
}

const LONG_TITLE = 24;
/** With less than this, as above the keyboard of a phone on its side, the header gives way to the field. */
const LEAST_HEIGHT = 240;

function Header({ title, subtitle, actions }: Pick<PageProps, "title" | "subtitle" | "actions">): ReactNode {
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const { t } = useWords();
  const isTab = navigation.getState()?.type === "tab";
  const low = useLowWindow();
  return (
    <Gradient
      style={[
        styles.header,
        {
          paddingTop: top + (low ? 6 : 16),
          paddingBottom: low ? 8 : 20,
          paddingLeft: left + 20,
          paddingRight: right + 20,
        },
      ]}
    >
      <ModestText>
        <View style={layout.row}>
          {isTab ? null : (
            <RoundButton kind="glass" icon="arrow-back" label={t("common.back")} onPress={navigation.goBack} />
          )}
          <View style={layout.fill}>
            <Label kind={title.length > LONG_TITLE ? "heading" : "title"} tone="white" role="heading" numberOfLines={2}>
              {title}
            </Label>
            {subtitle ? (
              <Label kind="small" tone="white" numberOfLines={2}>
                {subtitle}
              </Label>
            ) : null}
          </View>
          {low && <SignalBanner />}
          {actions}
        </View>
        {!low && <SignalBanner />}
      </ModestText>
    </Gradient>
  );
}

/** Every screen that is not a map: a gradient header over scrolling cards. */
export function Page({ list, children, ...header }: PageProps): ReactNode {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const [cramped, setCramped] = useState(false);
  useWhileFocused(() => setStatusBarStyle("light"));
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <View style={layout.fill} onLayout={onMeasured(({ height }) => setCramped(height < LEAST_HEIGHT))}>
        {cramped ? <Gradient style={{ height: top }} /> : <Header {...header} />}
        <View style={[layout.fill, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
          {list ? (
            <View style={[layout.fill, styles.column]}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.column, styles.content]}
            >
              {children}
            </ScrollView>
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, borderBottomLeftRadius: RADIUS.header, borderBottomRightRadius: RADIUS.header },
  column: { width: "100%", maxWidth: PAGE_WIDTH, alignSelf: "center" },
  content: { flexGrow: 1, padding: 16, gap: 14 },
});
