import type { RouteCheck } from "@twotrack/core/routing/check";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useLowWindow } from "../../hooks/useLowWindow";
import { useWords } from "../../hooks/useWords";
import { LineSample } from "../map/LineSample";
import { type Band, HeightChart } from "../routes/HeightChart";
import { disc, Label } from "../ui";
import type { Share } from "./colouring";

function bandsOf(shares: Share[], lengthM: number): Band[] {
  return shares
    .flatMap(({ spans, color }) => spans.map(({ fromM, toM }) => ({ from: fromM / lengthM, to: toM / lengthM, color })))
    .sort((a, b) => a.from - b.from);
}

interface BreakdownProps {
  check: RouteCheck;
  shares: Share[];
  /** The shares differ in their dashes too. */
  patterned: boolean;
}

/** The profile in the line's colours, and the distance that each stands for. */
export function Breakdown({ check: { relief, line }, shares, patterned }: BreakdownProps): ReactNode {
  const { format } = useWords();
  return (
    <>
      <HeightChart
        geometry={relief}
        height={useLowWindow() ? 40 : undefined}
        bands={useMemo(() => bandsOf(shares, line.lengthM), [shares, line])}
      />
      <View style={styles.legend}>
        {shares.map(({ name, color, dash, lengthM }) => (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${name}: ${format.distance(lengthM)}`}
            style={styles.key}
          >
            {patterned ? <LineSample color={color} dash={dash} /> : <View style={disc(12, color)} />}
            <Label kind="small">{name}</Label>
            <Label kind="small" tone="muted">
              {format.distance(lengthM)}
            </Label>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 4 },
  key: { flexDirection: "row", alignItems: "center", gap: 5 },
});
