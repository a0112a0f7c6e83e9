import type { ReactNode } from "react";
import type { EventEditor, OpenPart } from "../../../hooks/events/useEventEditor";
import { inCourseOrder } from "@twotrack/core/scoring/next";
import { useWords } from "../../../hooks/useWords";
import type { Wording } from "../../../services/base/words";
import { Row } from "../../ui";
import { FirstFew } from "../../ui/FirstFew";
import { PART_ICONS } from "../icons";

function describe({ t, format }: Wording, { kind, part }: OpenPart): string | undefined {
  if (kind === "checkpoints") return `${t("events.points", { count: part.points })} · ${format.distance(part.radiusM)}`;
  if (kind === "stages")
    return part.line.length > 0
      ? `${format.distance(part.distanceM)} · ${format.speed(part.targetKmh / 3.6)}`
      : t("events.editor.stages.noLine");
  return kind === "categories" ? undefined : t("events.penaltyPoints", { count: part.penaltyPoints });
}

export function PartList({ editor: { plan, tab, open } }: { editor: EventEditor }): ReactNode {
  const wording = useWords();
  const parts = tab === "checkpoints" ? inCourseOrder(plan.checkpoints) : plan[tab];
  return (
    <FirstFew
      key={tab}
      count={20}
      items={parts.map((part) => ({ kind: tab, part }) as OpenPart)}
      show={(item) => (
        <Row
          key={item.part.id}
          icon={PART_ICONS[tab]}
          title={item.part.name}
          description={describe(wording, item)}
          onPress={() => open(item)}
        />
      )}
    />
  );
}
