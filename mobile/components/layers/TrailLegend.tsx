import { CLOSURE_MARKS, closureBeads, TRAIL_MARKS } from "@twotrack/core/cartography/trailMarks";
import { DIFFICULTIES, type Difficulty } from "@twotrack/core/routing/difficulty";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";
import { useIsDark } from "../../contexts/ThemeContext";
import { useWords } from "../../hooks/useWords";
import { LineSample } from "../map/LineSample";
import { Label, layout } from "../ui";

type Closure = keyof typeof CLOSURE_MARKS;

const BEAD = 9;

function Entry({ text, difficulty, closure }: { text: string; difficulty?: Difficulty; closure?: Closure }): ReactNode {
  const { day, night, dash } = TRAIL_MARKS[difficulty ?? 0];
  return (
    <View role="listitem" style={styles.entry}>
      <LineSample color={useIsDark() ? night : day} dash={dash}>
        {closure &&
          closureBeads(closure).map(({ color, size, dash: dots }) => (
            <Path
              key={color}
              d="M10 6H44"
              stroke={color}
              strokeLinecap="round"
              strokeWidth={BEAD * size}
              strokeDasharray={dots.map((widths) => widths * BEAD * size)}
            />
          ))}
      </LineSample>
      <Label kind="small" style={layout.fill}>
        {text}
      </Label>
    </View>
  );
}

export function TrailLegend(): ReactNode {
  const { t } = useWords();
  const names = t("check.difficulties", { returnObjects: true });
  return (
    <View role="list" aria-label={t("map.layers.legend")} style={styles.legend}>
      {DIFFICULTIES.map((difficulty) => (
        <Entry key={difficulty} difficulty={difficulty} text={names[difficulty]} />
      ))}
      <Entry text={names.unrated} />
      {(Object.keys(CLOSURE_MARKS) as Closure[]).map((closure) => (
        <Entry key={closure} closure={closure} text={t(`map.layers.${closure}`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", rowGap: 4, paddingHorizontal: 4 },
  entry: { width: "50%", flexDirection: "row", alignItems: "center", gap: 8 },
});
