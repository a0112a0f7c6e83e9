import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { useWords } from "../../hooks/useWords";
import type { JoinedPart } from "../../services/gpx/importer";
import { Label, layout, Notice, RoundButton } from "../ui";
import type { ChainLink } from "./chain";

export function ChainList({
  chain,
  onChange,
}: {
  chain: ChainLink[];
  onChange: (parts: JoinedPart[]) => void;
}): ReactNode {
  const { t, format } = useWords();
  const swap = (first: number): void =>
    onChange([...chain.slice(0, first), chain[first + 1], chain[first], ...chain.slice(first + 2)]);
  const reverse = (position: number): void =>
    onChange(chain.map((link, i) => (i === position ? { ...link, reversed: !link.reversed } : link)));
  return chain.map(({ index, name, line, reversed, gapM }, i) => (
    <Fragment key={index}>
      {gapM > 0 && <Notice icon="unlink" tone="warning" text={t("gpx.join.gap", { metres: gapM })} />}
      <View style={[layout.row, { gap: 6 }]}>
        <View style={layout.fill}>
          <Label kind="strong" numberOfLines={2}>{`${i + 1}. ${name}`}</Label>
          <Label kind="small" tone="muted">
            {format.distance(line.lengthM) + (reversed ? ` · ${t("gpx.join.reversed")}` : "")}
          </Label>
        </View>
        <RoundButton
          kind="inset"
          icon="swap-horizontal"
          active={reversed}
          label={t("gpx.join.reverse", { name })}
          onPress={() => reverse(i)}
        />
        <RoundButton
          kind="inset"
          icon="arrow-up"
          disabled={i === 0}
          label={t("gpx.join.up", { name })}
          onPress={() => swap(i - 1)}
        />
        <RoundButton
          kind="inset"
          icon="arrow-down"
          disabled={i === chain.length - 1}
          label={t("gpx.join.down", { name })}
          onPress={() => swap(i)}
        />
      </View>
    </Fragment>
  ));
}
