import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_WIDTH, RADIUS, SCRIM } from "../../constants/theme";
import { ModestText } from "../../contexts/TextGrowthContext";
import { useColors } from "../../contexts/ThemeContext";
import { useLowWindow } from "../../hooks/useLowWindow";
import { useWords } from "../../hooks/useWords";
import { BounceShield, Gradient, Label, layout, RoundButton } from "../ui";

interface SheetProps {
  title: string;
  subtitle: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactNode {
  const { t } = useWords();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padded = useLowWindow() ? styles.tight : styles.padded;
  return (
    <Modal
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={["portrait", "landscape"]}
      animationType="fade"
      statusBarTranslucent
      transparent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + 12, paddingRight: right, paddingLeft: left }]}
      >
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.sheet, { backgroundColor: useColors().card }]}
        >
          <Gradient style={[layout.row, padded]}>
            <View style={layout.fill}>
              <ModestText>
                <Label kind="title" tone="white" role="heading">
                  {title}
                </Label>
                <Label tone="white">{subtitle}</Label>
              </ModestText>
            </View>
            <RoundButton kind="glass" icon="close" label={t("common.close")} onPress={onClose} />
          </Gradient>
          <View style={[layout.stack, padded, { marginBottom: bottom }]}>{children}</View>
        </ScrollView>
      </KeyboardAvoidingView>
      <BounceShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "flex-end", backgroundColor: SCRIM },
  sheet: {
    flexGrow: 0,
    width: "100%",
    maxWidth: PAGE_WIDTH,
    borderTopLeftRadius: RADIUS.header,
    borderTopRightRadius: RADIUS.header,
  },
  padded: { padding: 20 },
  tight: { paddingHorizontal: 20, paddingVertical: 12 },
});
