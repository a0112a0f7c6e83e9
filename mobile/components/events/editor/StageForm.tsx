import { type EventPlan, type TsdStage, tsdStageSchema } from "@twotrack/core/contract/event";
import { MeasuredLine } from "@twotrack/core/geo/line";
import type { LatLon } from "@twotrack/core/geo/point";
import { linesOf } from "@twotrack/core/gpx/courses";
import { inCourseOrder } from "@twotrack/core/scoring/next";
import { type ReactNode, useCallback, useState } from "react";
import { useServices } from "../../../contexts/ServicesContext";
import { useInputs } from "../../../hooks/useInputs";
import { useAttempt } from "../../../hooks/useAttempt";
import { useForm } from "../../../hooks/useForm";
import { useLoaded } from "../../../hooks/useLoaded";
import { usePickGpx } from "../../../hooks/usePickGpx";
import { useWords } from "../../../hooks/useWords";
import type { StageEnds, StageLine } from "../../../services/events/stageLines";
import { Failure, Label, Loading, Row } from "../../ui";
import { FormDialog } from "../../forms/FormDialog";
import { SideBySide } from "../../forms/SideBySide";
import { UnfoldingList } from "../Unfolding";
import type { PartFormProps } from "./PartForms";

function LineSources({ onLine, ...ends }: StageEnds & { onLine: (line: StageLine) => void }): ReactNode {
  const {
    routes,
    events: { stageLines },
  } = useServices();
  const { t } = useWords();
  const pickGpx = usePickGpx();
  const { run, busy, problem } = useAttempt();
  const { value: saved = [] } = useLoaded(useCallback(() => routes.list(), [routes]));
  const cutFrom = (points: LatLon[]): Promise<void> => stageLines.cutFrom(points, ends).then(onLine);
  const importLine = (): Promise<void> =>
    pickGpx((document) => cutFrom(linesOf(document).flatMap(({ geometry }) => geometry)));
  if (busy) return <Loading />;
  return (
    <>
      <Row
        icon="git-branch"
        tone="secondary"
        title={t("events.editor.stages.route")}
        onPress={() => run(() => stageLines.routed(ends).then(onLine))}
      />
      <Row icon="document" tone="secondary" title={t("gpx.import")} onPress={() => run(importLine)} />
      {saved.length > 0 && (
        <UnfoldingList
          icon="trail-sign"
          title={t("events.editor.stages.saved")}
          items={saved}
          onPick={({ id }) => run(async () => cutFrom((await routes.get(id)).geometry))}
        />
      )}
      {problem && <Failure problem={problem} />}
    </>
  );
}

export function StageForm({ part, plan, save, ...dialog }: PartFormProps<TsdStage> & { plan: EventPlan }): ReactNode {
  const { t, format } = useWords();
  const inputs = useInputs();
  const [stage, setStage] = useState(part);
  const { shape } = tsdStageSchema;
  const form = useForm({
    name: inputs.name(part.name),
    distanceM: inputs.number(t("events.form.distance"), stage.distanceM, shape.distanceM, "long"),
    targetKmh: inputs.number(t("events.form.targetSpeed"), part.targetKmh, shape.targetKmh, "speed"),
    penaltyPerSecond: inputs.number(t("events.form.perSecond"), part.penaltyPerSecond, shape.penaltyPerSecond),
  });
  const checkpoints = inCourseOrder(plan.checkpoints);
  const [start, end] = [stage.startCheckpointId, stage.endCheckpointId].map((wanted) =>
    checkpoints.find(({ id }) => id === wanted),
  );

  function moveEnd(which: "startCheckpointId" | "endCheckpointId", id: string): void {
    if (stage[which] !== id) setStage({ ...stage, [which]: id, line: [], manoeuvres: [], distanceM: 0 });
  }

  return (
    <FormDialog {...dialog} form={form} picked={stage !== part} act={(typed) => save({ ...stage, ...typed })}>
      {form.fields.name}
      <UnfoldingList
        icon="play"
        title={t("events.form.start")}
        value={start?.name}
        items={checkpoints}
        onPick={({ id }) => moveEnd("startCheckpointId", id)}
      />
      <UnfoldingList
        icon="flag"
        title={t("events.form.end")}
        value={end?.name}
        items={checkpoints}
        onPick={({ id }) => moveEnd("endCheckpointId", id)}
      />
      <Label kind="strong" tone={stage.line.length > 0 ? "success" : "warning"} role="status">
        {stage.line.length > 0
          ? t("events.editor.stages.lineLength", { distance: format.distance(new MeasuredLine(stage.line).lengthM) })
          : t("events.editor.stages.noLine")}
      </Label>
      {start && end && (
        <LineSources
          start={start}
          end={end}
          startsAt={plan.startsAt}
          onLine={(line) => setStage({ ...stage, ...line })}
        />
      )}
      {form.fields.distanceM}
      <SideBySide>
        {form.fields.targetKmh}
        {form.fields.penaltyPerSecond}
      </SideBySide>
    </FormDialog>
  );
}
