import { type Penalty, penaltySchema } from "@twotrack/core/contract/event";
import type { ScoreLine } from "@twotrack/core/scoring/sheet";
import { type ReactNode, useState } from "react";
import { useInputs } from "../../hooks/useInputs";
import { useForm } from "../../hooks/useForm";
import { useWords } from "../../hooks/useWords";
import type { Verdict } from "../../services/events/desk";
import { Segmented } from "../ui";
import { FormDialog } from "../forms/FormDialog";
import { PART_ICONS } from "./icons";
import { UnfoldingList } from "./Unfolding";

interface RulingProps {
  rule: (verdict: Verdict) => unknown;
  onClose: () => void;
}

export function ManualScoreDialog({ penalties, rule, onClose }: RulingProps & { penalties: Penalty[] }): ReactNode {
  const { t } = useWords();
  const inputs = useInputs();
  const [sign, setSign] = useState<"penalty" | "bonus">("penalty");
  const [named, setNamed] = useState<Penalty>();
  const form = useForm({
    points: inputs.number(t("events.columns.points"), named?.penaltyPoints ?? null, penaltySchema.shape.penaltyPoints),
    reason: inputs.reason(named?.name),
  });
  function pick(penalty: Penalty): void {
    setNamed(penalty);
    form.reset("points");
  }
  return (
    <FormDialog
      title={t("events.rulings.add")}
      form={form}
      picked={Boolean(named)}
      onClose={onClose}
      act={({ points, reason }) => rule({ kind: "manual", points: sign === "bonus" ? points : 0 - points, reason })}
    >
      <Segmented
        label={t("events.rulings.add")}
        options={t("events.rulings.signs", { returnObjects: true })}
        value={sign}
        onChange={setSign}
      />
      {sign === "penalty" && penalties.length > 0 && (
        <UnfoldingList
          icon={PART_ICONS.penalties}
          title={t("events.rulings.named")}
          value={named?.name}
          items={penalties}
          onPick={pick}
        />
      )}
      {form.fields.points}
      {form.fields.reason}
    </FormDialog>
  );
}

export function VoidDialog({ line, rule, onClose }: RulingProps & { line: ScoreLine }): ReactNode {
  const { t } = useWords();
  const form = useForm({ reason: useInputs().reason() });
  return (
    <FormDialog
      title={line.name}
      body={t("events.rulings.voidHint")}
      form={form}
      action={t("events.rulings.void")}
      onClose={onClose}
      act={({ reason }) => rule({ kind: "void", scoreId: line.id, reason })}
    >
      {form.fields.reason}
    </FormDialog>
  );
}
