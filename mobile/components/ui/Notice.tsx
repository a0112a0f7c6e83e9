import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { tinted, type Tone } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { Icon, type IconName } from "./Icon";
import { Label } from "./Label";
import { layout } from "./layout";

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  text: string;
  /** What to do about it. */
  children?: ReactNode;
}

export function Notice({ icon, tone = "primary", title, text, children }: NoticeProps): ReactNode {
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: tinted(useColors()[tone]) }]}
    >
      <View style={layout.row}>
        <Icon name={icon} tone={tone} />
        <View style={layout.fill}>
          {title ? <Label kind="strong">{title}</Label> : null}
          <Label kind="small">{text}</Label>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: 10, padding: 12, borderRadius: 16 } });
