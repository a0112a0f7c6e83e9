import type { StaticScreenProps } from "@react-navigation/native";
import type { Event } from "@twotrack/core/contract/event";
import type { TraceReview } from "@twotrack/core/contract/score";
import { CourseParts } from "@twotrack/core/scoring/courseIndex";
import { type ReactNode, useCallback, useMemo } from "react";
import { courseScene } from "../../components/events/courseScene";
import { SCORE_ICONS } from "../../components/events/icons";
import { WithEvent } from "../../components/events/WithEvent";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { Label, Pending, Row } from "../../components/ui";
import { FirstFew } from "../../components/ui/FirstFew";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useCourseViewpoint } from "../../hooks/events/useCourseViewpoint";
import { useLoaded } from "../../hooks/useLoaded";
import { useWords } from "../../hooks/useWords";
import { signed } from "../../services/events/phrases";

type TraceParams = Record<"id" | "entryId" | "name", string>;

function Verdict({ event, review: { lines, disagreements } }: { event: Event; review: TraceReview }): ReactNode {
  const wording = useWords();
  const { t, format } = wording;
  const parts = new CourseParts(event);
  if (lines.length === 0)
    return <Row icon="cloud-upload" title={t("events.trace.none")} description={t("events.trace.noneHint")} />;
  if (disagreements.length === 0) return <Row icon="checkmark" tone="success" title={t("events.trace.agrees")} />;
  return (
    <>
      <Label kind="heading" role="heading">
        {t("events.trace.differences", { count: disagreements.length })}
      </Label>
      <FirstFew
        count={3}
        items={disagreements}
        show={({ kind, score, claimed, replayed }) => (
          <Row
            key={score.id}
            icon={SCORE_ICONS[score.type]}
            tone="warning"
            title={`${parts.nameOf(score.targetId) ?? t(`events.scoreTypes.${score.type}`)} · ${format.time(score.at)}`}
            description={t(`events.trace.${kind}`, {
              claimed: signed(wording, claimed),
              replayed: signed(wording, replayed),
            })}
          />
        )}
      />
    </>
  );
}

function Trace({ event, id, entryId, name }: TraceParams & { event: Event }): ReactNode {
  const { desk } = useServices().events;
  const { t } = useWords();
  const {
    value: review,
    problem,
    retry,
  } = useLoaded(useCallback((signal) => desk.review(id, entryId, signal), [desk, id, entryId]));
  const scene = useMemo(() => {
    const course = courseScene(event);
    const driven =
      review?.lines.map((points, index) => ({ id: `trace-${index}`, points, color: SOLID.green, width: 4 })) ?? [];
    return { ...course, lines: [...course.lines, ...driven] };
  }, [event, review]);
  return (
    <MapStage
      {...scene}
      viewpoint={useCourseViewpoint(event)}
      top={<MapTitle title={name} subtitle={t("events.trace.title")} />}
      sheet={{
        summary: review ? <Verdict event={event} review={review} /> : <Pending problem={problem} retry={retry} />,
      }}
    />
  );
}

export function EventTraceScreen({ route: { params } }: StaticScreenProps<TraceParams>): ReactNode {
  return <WithEvent id={params.id}>{(event) => <Trace event={event} {...params} />}</WithEvent>;
}
