import { AppError } from "@twotrack/core/contract/error";
import {
  type Category,
  type Checkpoint,
  checkpointSchema,
  type Penalty,
  penaltySchema,
} from "@twotrack/core/contract/event";
import { parseCoordinates } from "@twotrack/core/places/coordinates";
import type { ReactNode } from "react";
import { useInputs } from "../../../hooks/useInputs";
import { useForm } from "../../../hooks/useForm";
import { useWords } from "../../../hooks/useWords";
import { FormDialog } from "../../forms/FormDialog";
import { SideBySide } from "../../forms/SideBySide";
import { Button, type DialogProps } from "../../ui";

export interface PartFormProps<Part> extends Pick<DialogProps, "title" | "deletion" | "onClose"> {
  part: Part;
  save: (part: Part) => unknown;
}

export function CheckpointForm({ part, save, ...dialog }: PartFormProps<Checkpoint>): ReactNode {
  const { t, format } = useWords();
  const inputs = useInputs();
  const { shape } = checkpointSchema;
  const order = inputs.number(t("events.form.order"), part.order, shape.order.unwrap());
  const form = useForm({
    name: inputs.name(part.name),
    place: {
      label: t("events.form.coordinates"),
      initial: format.coordinates(part),
      autoCapitalize: "characters",
      autoCorrect: false,
      selectTextOnFocus: true,
      error: t("events.form.coordinatesNeeded"),
      read: (text) => parseCoordinates(text) ?? undefined,
    },
    radiusM: inputs.number(t("events.form.radius"), part.radiusM, shape.radiusM, "short"),
    points: inputs.number(t("events.columns.points"), part.points, shape.points),
    order: { ...order, read: (text) => (text.trim() ? order.read(text) : null) },
  });
  return (
    <FormDialog {...dialog} form={form} act={({ place, ...typed }) => save({ ...part, ...place, ...typed })}>
      {form.fields.name}
      {form.fields.place}
      <SideBySide>
        {form.fields.radiusM}
        {form.fields.points}
      </SideBySide>
      {form.fields.order}
    </FormDialog>
  );
}

/** For a named penalty, and for a no-go zone, which can go back to the map with what was typed. */
export function PenaltyForm<Part extends Penalty>({
  part,
  save,
  reshape,
  ...dialog
}: PartFormProps<Part> & { reshape?: (part: Part) => void }): ReactNode {
  const { t } = useWords();
  const inputs = useInputs();
  const form = useForm({
    name: inputs.name(part.name),
    penaltyPoints: inputs.number(t("events.form.penaltyPoints"), part.penaltyPoints, penaltySchema.shape.penaltyPoints),
  });
  function toMap(): void {
    const typed = form.values();
    if (typed) reshape?.({ ...part, ...typed });
  }
  return (
    <FormDialog {...dialog} form={form} act={(typed) => save({ ...part, ...typed })}>
      {form.fields.name}
      {form.fields.penaltyPoints}
      {reshape && <Button kind="quiet" label={t("events.editor.zones.reshape")} onPress={toMap} />}
    </FormDialog>
  );
}

export function CategoryForm({ part, all, save, ...dialog }: PartFormProps<Category> & { all: Category[] }): ReactNode {
  const form = useForm({ name: useInputs().name(part.name) });
  function saveAs(name: string): unknown {
    if (all.some((other) => other.id !== part.id && other.name.toLowerCase() === name.toLowerCase()))
      throw new AppError("events.categoryTwice");
    return save({ ...part, name });
  }
  return (
    <FormDialog {...dialog} form={form} act={({ name }) => saveAs(name)}>
      {form.fields.name}
    </FormDialog>
  );
}
