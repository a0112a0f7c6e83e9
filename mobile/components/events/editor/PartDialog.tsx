import type { NoGoZone } from "@twotrack/core/contract/event";
import type { ReactNode } from "react";
import { useAsk } from "../../../contexts/AskContext";
import { useServices } from "../../../contexts/ServicesContext";
import type { EventEditor, OpenPart } from "../../../hooks/events/useEventEditor";
import { useWords } from "../../../hooks/useWords";
import { Button } from "../../ui";
import { CategoryForm, CheckpointForm, PenaltyForm } from "./PartForms";
import { StageForm } from "./StageForm";

/** The form of the part that is open in the editor. */
export function PartDialog({ editor: { id, plan, opened, open, draw } }: { editor: EventEditor }): ReactNode {
  const { drafts } = useServices().events;
  const { t } = useWords();
  const ask = useAsk();
  if (!opened) return null;
  const { kind, part } = opened;
  const onClose = (): void => open(null);
  function askDelete(): void {
    onClose();
    ask.deletion({
      title: t("events.editor.deleteQuestion", { name: part.name }),
      act: () => drafts.remove(id, kind, part.id),
    });
  }
  function reshape(zone: NoGoZone): void {
    draw(zone);
    onClose();
  }
  const dialog = {
    title: t(`events.editor.${kind}.one`),
    onClose,
    save: (changed: OpenPart["part"]) => drafts.put(id, kind, [changed]).then(() => draw(null)),
    below: plan[kind].some((other) => other === part) && (
      <Button kind="quiet" icon="trash-outline" label={t("common.delete")} onPress={askDelete} />
    ),
  };
  if (kind === "checkpoints") return <CheckpointForm {...dialog} part={part} />;
  if (kind === "stages") return <StageForm {...dialog} part={part} plan={plan} />;
  if (kind === "zones") return <PenaltyForm {...dialog} part={part} reshape={reshape} />;
  return kind === "categories" ? <CategoryForm {...dialog} part={part} /> : <PenaltyForm {...dialog} part={part} />;
}
