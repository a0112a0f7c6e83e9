import { AppError } from "@twotrack/core/contract/error";
import { EVENT_LIMITS, type EventPlan, type NoGoZone } from "@twotrack/core/contract/event";
import type { LatLon } from "@twotrack/core/geo/point";
import { inCourseOrder } from "@twotrack/core/scoring/next";
import { useState } from "react";
import { shallow } from "zustand/shallow";
import { toast } from "../../components/ui";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import type { MapGestures } from "../../device/types/flatMap";
import { courseBbox } from "../../services/events/courseMap";
import type { Part, PartKind } from "../../services/events/drafts";
import type { Viewpoint } from "../../services/maps/viewpoint";
import { useAskBeforeLeaving } from "../useAskBeforeLeaving";
import { usePickGpx } from "../usePickGpx";
import { useWords } from "../useWords";

export type OpenPart = { [Kind in PartKind]: { kind: Kind; part: Part<Kind> } }[PartKind];

export interface EventEditor {
  id: string;
  plan: EventPlan;
  tab: PartKind;
  setTab: (tab: PartKind) => void;
  /** The part whose form is open. */
  opened: OpenPart | null;
  open: (part: OpenPart | null) => void;
  /** The zone whose corners are being set. */
  drawing: NoGoZone | null;
  draw: (zone: NoGoZone | null) => void;
  /** Asks first, if anything would be lost. */
  cancelDrawing: () => void;
  /** Begins a new part of the kind that the tab shows. */
  add: () => void;
  gestures: MapGestures;
}

export function useEventEditor(id: string, plan: EventPlan, viewpoint: Viewpoint): EventEditor {
  const {
    events: { drafts },
    locator,
    faults,
  } = useServices();
  const { t } = useWords();
  const ask = useAsk();
  const pickGpx = usePickGpx();
  const [tab, setTab] = useState<PartKind>("checkpoints");
  const [opened, open] = useState<OpenPart | null>(null);
  const [drawing, draw] = useState<NoGoZone | null>(null);
  const askBefore = useAskBeforeLeaving(
    Boolean(drawing?.polygon.length) && !plan.zones.some((saved) => shallow(saved, drawing)),
  );

  const addCheckpoints = (places: LatLon[]): Promise<void> =>
    drafts.put(id, "checkpoints", drafts.newCheckpoints(id, plan, places));

  async function addHere(): Promise<void> {
    if (locator.state.foreground !== "granted") await locator.ask("foreground");
    const { fix, gpsLost } = locator.state;
    if (!fix?.good || gpsLost) throw new AppError("events.noPosition");
    await addCheckpoints([fix]);
  }

  const importWaypoints = (): Promise<void> =>
    pickGpx(async ({ waypoints }) => {
      if (waypoints.length === 0) throw new AppError("events.noWaypoints");
      await addCheckpoints(waypoints);
      viewpoint.fit(courseBbox(plan, waypoints));
      toast(t("events.editor.checkpoints.imported", { count: waypoints.length }));
    });

  function typeCheckpoint(): void {
    open({ kind: "checkpoints", part: drafts.newCheckpoints(id, plan, [viewpoint.state.view.center])[0] });
  }

  function addStage(): void {
    const [start, end = start] = inCourseOrder(plan.checkpoints);
    if (!start) throw new AppError("events.noCheckpoints");
    const named = drafts.newPart(id, t("events.editor.stages.numbered", { number: plan.stages.length + 1 }));
    const ends = { startCheckpointId: start.id, endCheckpointId: end.id };
    open({
      kind: "stages",
      part: { ...named, ...ends, targetKmh: 25, penaltyPerSecond: 1, distanceM: 0, line: [], manoeuvres: [] },
    });
  }

  const adders: Record<PartKind, () => void> = {
    checkpoints: () =>
      ask.choice({
        title: t("events.editor.checkpoints.add"),
        choices: [
          { label: t("events.editor.checkpoints.here"), act: addHere },
          { label: t("events.editor.checkpoints.type"), act: typeCheckpoint },
          { label: t("events.editor.checkpoints.import"), act: importWaypoints },
        ],
      }),
    stages: addStage,
    zones: () =>
      draw({
        ...drafts.newPart(id, t("events.editor.zones.numbered", { number: plan.zones.length + 1 })),
        polygon: [],
        penaltyPoints: 50,
      }),
    categories: () => open({ kind: "categories", part: drafts.newPart(id, "") }),
    penalties: () => open({ kind: "penalties", part: { ...drafts.newPart(id, ""), penaltyPoints: 10 } }),
  };

  const zoneGestures = (zone: NoGoZone): MapGestures => ({
    onTap(place) {
      viewpoint.letGo();
      if (zone.polygon.length < EVENT_LIMITS.zoneCorners) draw({ ...zone, polygon: [...zone.polygon, place] });
      else faults.report(new AppError("events.tooMany", { limit: EVENT_LIMITS.zoneCorners }));
    },
    onMarkerDrop: (moved, place) =>
      draw({ ...zone, polygon: zone.polygon.map((corner, index) => (String(index) === moved ? place : corner)) }),
  });

  const checkpointGestures: MapGestures = {
    onTap(place) {
      viewpoint.letGo();
      if (tab === "checkpoints") addCheckpoints([place]).catch(faults.report);
    },
    onMarkerTap(tapped) {
      const part = plan.checkpoints.find((checkpoint) => checkpoint.id === tapped);
      if (part) open({ kind: "checkpoints", part });
    },
    onMarkerDrop(moved, place) {
      const part = plan.checkpoints.find((checkpoint) => checkpoint.id === moved);
      if (part) drafts.put(id, "checkpoints", [{ ...part, ...place }]).catch(faults.report);
    },
  };

  return {
    id,
    plan,
    tab,
    setTab,
    opened,
    open,
    drawing,
    draw,
    cancelDrawing: () => askBefore(() => draw(null)),
    add: adders[tab],
    gestures: drawing ? zoneGestures(drawing) : checkpointGestures,
  };
}
