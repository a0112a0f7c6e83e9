import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useWords } from "../../hooks/useWords";
import { QrCode } from "../camera/QrCode";
import { Card, Label } from "../ui";
import { Columns } from "../ui/Columns";
import { type SharedLink, ShareLink } from "./ShareLink";

/** The three ways into a convoy or an event: scan, type, or open a link. */
export function InviteCard({ code, hint, ...shared }: SharedLink & { code: string; hint: string }): ReactNode {
  const { t } = useWords();
  return (
    <Card>
      <Columns first={<QrCode text={shared.link} label={t("phone.inviteQr")} />}>
        <Label kind="figure" centred selectable testID="invite-code" style={styles.code}>
          {code}
        </Label>
        <Label tone="muted" centred>
          {hint}
        </Label>
        <ShareLink {...shared} />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 32, lineHeight: 38, letterSpacing: 3 } });
