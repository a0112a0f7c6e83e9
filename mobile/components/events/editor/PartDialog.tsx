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
    const choices = [{ label: t("common.delete"), danger: true, act: () => drafts.remove(id, kind, part.id) }];
    ask.choice({ title: t("events.editor.deleteQuestion", { name: part.name }), choices });
  }
  const dialog = {
    title: t(`events.editor.${kind}.one`),
    onClose,
    save: (changed: OpenPart["part"]) => drafts.put(id, kind, [changed]).then(() => draw(null)),
    below: plan[kind].some((other) => other === part) && (
      <>
        {kind === "zones" && (
          <Button
            kind="quiet"
            label={t("events.editor.zones.reshape")}
            onPress={() => {
              draw(part);
              onClose();
            }}
          />
        )}
        <Button kind="quiet" icon="trash-outline" label={t("common.delete")} onPress={askDelete} />
      </>
    ),
  };
  if (kind === "checkpoints") return <CheckpointForm {...dialog} part={part} />;
  if (kind === "stages") return <StageForm {...dialog} part={part} plan={plan} />;
  return kind === "categories" ? <CategoryForm {...dialog} part={part} /> : <PenaltyForm {...dialog} part={part} />;
}
