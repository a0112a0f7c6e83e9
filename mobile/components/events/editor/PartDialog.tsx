import type { NoGoZone } from "@twotrack/core/contract/event";
import type { ReactNode } from "react";
import { useServices } from "../../../contexts/ServicesContext";
import type { EventEditor, OpenPart } from "../../../hooks/events/useEventEditor";
import { useWords } from "../../../hooks/useWords";
import { CategoryForm, CheckpointForm, PenaltyForm } from "./PartForms";
import { StageForm } from "./StageForm";

/** The form of the part that is open in the editor. */
export function PartDialog({ editor: { id, plan, opened, open, draw } }: { editor: EventEditor }): ReactNode {
  const { drafts } = useServices().events;
  const { t } = useWords();
  if (!opened) return null;
  const { kind, part } = opened;
  const onClose = (): void => open(null);
  const deletion = {
    title: t("common.deleteQuestion", { name: part.name }),
    label: t("common.delete"),
    act: () => drafts.remove(id, kind, part.id),
  };
  function reshape(zone: NoGoZone): void {
    draw(zone);
    onClose();
  }
  const dialog = {
    title: t(`events.editor.${kind}.one`),
    onClose,
    save: (changed: OpenPart["part"]) => drafts.put(id, kind, [changed]).then(() => draw(null)),
    deletion: plan[kind].some((other) => other === part) ? deletion : undefined,
  };
  if (kind === "checkpoints") return <CheckpointForm {...dialog} part={part} />;
  if (kind === "stages") return <StageForm {...dialog} part={part} plan={plan} />;
  if (kind === "zones") return <PenaltyForm {...dialog} part={part} reshape={reshape} />;
  return kind === "categories" ? (
    <CategoryForm {...dialog} all={plan.categories} part={part} />
  ) : (
    <PenaltyForm {...dialog} part={part} />
  );
}
