import type { ReactNode } from "react";
import { View } from "react-native";
import { useWords } from "../../hooks/useWords";
import { Label, layout, RoundButton, Row } from "../ui";
import type { Entry } from "./entries";

interface EntryStepperProps {
  entries: Entry[];
  index: number;
  onStep: (index: number) => void;
  onClose: () => void;
}

/** The entry that the map shows, with a way to those before and after it. */
export function EntryStepper({ entries, index, onStep, onClose }: EntryStepperProps): ReactNode {
  const { t } = useWords();
  return (
    <>
      <Row {...entries[index]}>
        <RoundButton kind="inset" icon="close" label={t("common.close")} onPress={onClose} />
      </Row>
      <View style={layout.row}>
        <RoundButton
          kind="inset"
          icon="chevron-back"
          repeats
          label={t("check.previous")}
          disabled={index === 0}
          onPress={() => onStep(index - 1)}
        />
        <Label tone="muted" centred style={layout.fill}>
          {t("check.numberOf", { number: index + 1, total: entries.length })}
        </Label>
        <RoundButton
          kind="inset"
          icon="chevron-forward"
          repeats
          label={t("check.next")}
          disabled={index === entries.length - 1}
          onPress={() => onStep(index + 1)}
        />
      </View>
    </>
  );
}
