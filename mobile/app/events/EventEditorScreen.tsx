import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { EventPlan, NoGoZone } from "@twotrack/core/contract/event";
import type { TFunction } from "i18next";
import { type ReactNode, useMemo, useState } from "react";
import { courseScene, zoneShape } from "../../components/events/courseScene";
import { DetailsDialog } from "../../components/events/editor/DetailsDialog";
import { EditorPanel, ZonePanel } from "../../components/events/editor/EditorPanel";
import { PartDialog } from "../../components/events/editor/PartDialog";
import { PartList } from "../../components/events/editor/PartList";
import { WithDocument } from "../../components/events/WithEvent";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import type { Scene } from "../../components/map/scene";
import { RoundButton } from "../../components/ui";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useCourseViewpoint } from "../../hooks/events/useCourseViewpoint";
import { useDocument } from "../../hooks/events/useDocument";
import { useEventEditor } from "../../hooks/events/useEventEditor";
import { useShortWindow } from "../../hooks/useLowWindow";
import { useWords } from "../../hooks/useWords";

/** More would hide the map. Checkpoints never show, because the panel must not grow while they are tapped in. */
const PARTS_IN_VIEW = 3;

/** A marker's id is its corner's index. */
function drawingScene(plan: EventPlan, zone: NoGoZone, t: TFunction): Scene {
  const { lines, polygons } = courseScene({ ...plan, zones: plan.zones.filter(({ id }) => id !== zone.id) });
  return {
    lines,
    polygons: zone.polygon.length > 2 ? [...polygons, zoneShape(zone)] : polygons,
    markers: zone.polygon.map((position, index) => ({
      id: String(index),
      position,
      label: t("events.editor.zones.corner", { number: index + 1 }),
      draggable: true,
      look: { kind: "dot", color: SOLID.red },
    })),
  };
}

function Editor({ id, plan, unpublished }: { id: string; plan: EventPlan; unpublished: boolean }): ReactNode {
  const { drafts } = useServices().events;
  const { t } = useWords();
  const navigation = useNavigation();
  const viewpoint = useCourseViewpoint(plan);
  const editor = useEventEditor(id, plan, viewpoint);
  const { tab, drawing } = editor;
  const [describing, setDescribing] = useState(false);
  const onCheckpoints = tab === "checkpoints";
  const listFolded = plan[tab].length > (useShortWindow() || onCheckpoints ? 0 : PARTS_IN_VIEW);
  const scene = useMemo(
    () => (drawing ? drawingScene(plan, drawing, t) : courseScene(plan, { draggable: onCheckpoints })),
    [plan, drawing, onCheckpoints, t],
  );

  const deletion = {
    title: t("events.editor.discardQuestion"),
    body: t("events.editor.discardHint"),
    label: t("events.editor.discard"),
    act: () => drafts.discard(id).then(navigation.goBack),
  };

  return (
    <>
      <MapStage
        {...scene}
        {...editor.gestures}
        viewpoint={viewpoint}
        top={
          <MapTitle title={plan.name} subtitle={t(unpublished ? "events.status.draft" : "events.status.published")} />
        }
        leftButtons={
          !drawing && (
            <RoundButton icon="options" label={t("events.details.title")} onPress={() => setDescribing(true)} />
          )
        }
        sheet={
          drawing
            ? { summary: <ZonePanel zone={drawing} editor={editor} /> }
            : {
                summary: <EditorPanel editor={editor} listFolded={listFolded} />,
                details: listFolded && <PartList editor={editor} />,
              }
        }
      />
      <PartDialog editor={editor} />
      {describing && (
        <DetailsDialog
          title={t("events.details.title")}
          details={plan}
          deletion={unpublished ? deletion : undefined}
          act={(details) => drafts.describe(id, details)}
          onClose={() => setDescribing(false)}
        />
      )}
    </>
  );
}

export function EventEditorScreen({
  route: {
    params: { id },
  },
}: StaticScreenProps<{ id: string }>): ReactNode {
  const { drafts, published } = useServices().events.shelf;
  const unpublished = useDocument(drafts, id).problem?.code !== "events.notHere";
  return (
    <WithDocument<EventPlan> documents={unpublished ? drafts : published} id={id}>
      {(plan) => <Editor id={id} plan={plan} unpublished={unpublished} />}
    </WithDocument>
  );
}
