import type { ReactNode } from "react";
import { View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useWords } from "../../hooks/useWords";
import { Button, layout, RoundButton, toast } from "../ui";

export interface SharedLink {
  link: string;
  /** What goes to the share sheet. It includes the link. */
  message: string;
}

export function ShareLink({ link, message, label }: SharedLink & { label?: string }): ReactNode {
  const { sharing } = useServices().device;
  const { t } = useWords();
  return (
    <View style={layout.row}>
      <Button
        icon="share-social"
        label={label ?? t("phone.shareLink")}
        style={layout.fill}
        onPress={() => sharing.text(message)}
      />
      <RoundButton
        kind="inset"
        icon="copy-outline"
        label={t("phone.copyLink")}
        onPress={() => sharing.copy(link).then(() => toast(t("phone.linkCopied")))}
      />
    </View>
  );
}
