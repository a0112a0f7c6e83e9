import type { NoGoZone } from "@twotrack/core/contract/event";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, SOLID, TOUCH } from "../../../constants/theme";
import { useColors } from "../../../contexts/ThemeContext";
import type { EventEditor } from "../../../hooks/events/useEventEditor";
import { useWords } from "../../../hooks/useWords";
import type { PartKind } from "../../../services/events/drafts";
import { PanelButton } from "../../map/Panel";
import { Button, Icon, Label, layout, RoundButton, Touchable } from "../../ui";
import { PART_ICONS } from "../icons";
import { PartList } from "./PartList";
import { PublishButton } from "./PublishButton";

function EditorTabs({ editor: { tab, setTab, plan } }: { editor: EventEditor }): ReactNode {
  const { t } = useWords();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="tablist" style={[styles.tabs, { backgroundColor: useColors().inset }]}>
      {(Object.keys(PART_ICONS) as PartKind[]).map((kind) => {
        const tone = kind === tab ? "white" : "muted";
        const title = t(`events.editor.${kind}.tab`);
        return (
          <Touchable
            key={kind}
            role="tab"
            aria-label={title}
            aria-selected={kind === tab}
            onPress={() => setTab(kind)}
            style={[styles.tab, fontScale > 1.1 && styles.third, kind === tab && styles.chosen]}
          >
            <View style={styles.count}>
              <Icon name={PART_ICONS[kind]} size={18} tone={tone} />
              <Label kind="strong" tone={tone}>
                {plan[kind].length}
              </Label>
            </View>
            <Label kind="small" tone={tone} centred>
              {/* Five fit across a phone only with a word to a line. */}
              {title.replace(" ", "\n")}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}

export function EditorPanel({ editor, listFolded }: { editor: EventEditor; listFolded: boolean }): ReactNode {
  const { t } = useWords();
  return (
    <>
      <EditorTabs editor={editor} />
      <Label kind="small" tone="muted">
        {t(`events.editor.${editor.tab}.hint`)}
      </Label>
      {!listFolded && <PartList editor={editor} />}
      <View style={[layout.row, styles.buttons]}>
        {listFolded && <PanelButton icon="list" label={t("events.editor.list")} />}
        <Button kind="quiet" label={t("events.editor.add")} onPress={editor.add} />
        <PublishButton id={editor.id} plan={editor.plan} />
      </View>
    </>
  );
}

export function ZonePanel({ zone, editor }: { zone: NoGoZone; editor: EventEditor }): ReactNode {
  const { draw, cancelDrawing, open } = editor;
  const { t } = useWords();
  const { polygon } = zone;
  return (
    <>
      <Label>{t("events.editor.zones.drawHint")}</Label>
      <View style={layout.row}>
        <RoundButton kind="inset" icon="close" label={t("common.cancel")} onPress={cancelDrawing} />
        <RoundButton
          kind="inset"
          icon="arrow-undo"
          label={t("common.undo")}
          repeats
          disabled={polygon.length === 0}
          onPress={() => draw({ ...zone, polygon: polygon.slice(0, -1) })}
        />
        <Button
          label={t("common.done")}
          style={layout.fill}
          disabled={polygon.length < 3}
          onPress={() => open({ kind: "zones", part: zone })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS.field },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH.thumb,
    minWidth: TOUCH.thumb,
    alignItems: "center",
    padding: 2,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
  },
  third: { minWidth: "30%" },
  buttons: { gap: 6 },
  chosen: { backgroundColor: SOLID.blue },
  count: { flexDirection: "row", alignItems: "center", gap: 4 },
});
