import { useNavigation } from "@react-navigation/native";
import { leastBy } from "@twotrack/core/work/collections";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TOUCH } from "../../constants/theme";
import { useShortWindow } from "../../hooks/useLowWindow";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { gapBetween } from "../../services/convoy/phrases";
import { Card, Icon, Label, layout, RoundButton, Touchable } from "../ui";
import { ConvoyRoute } from "./ConvoyRoute";
import type { RideProps } from "./WithRide";

/** A member sees how far off the leader is, and the leader how far the last vehicle. */
function MainGap({ ride: { roster, lookout } }: RideProps): ReactNode {
  const { t, format } = useWords();
  const { members } = useWatch(roster);
  const { alongM } = useWatch(lookout);
  const own = members.find(({ memberId }) => memberId === roster.memberId);
  const gaps = members.flatMap(
    (member) => ((roster.leads || member.role === "leader") && gapBetween(alongM, own, member)) || [],
  );
  const widest = leastBy(
    gaps.filter(({ side }) => !roster.leads || side !== "ahead"),
    ({ metres }) => -metres,
  );
  if (!widest) return null;
  return (
    <View style={styles.gap}>
      <Label kind="figure">{format.distance(widest.metres, 10)}</Label>
      <Label kind="small" tone="muted" style={layout.fill}>
        {t(roster.leads ? "convoy.toLast" : "convoy.toLeader")}
      </Label>
    </View>
  );
}

export function ConvoyHeader({ ride }: RideProps): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const roomForCard = !useShortWindow();
  const name = useWatch(ride.roster, ({ convoy }) => convoy.name);
  const count = useWatch(ride.roster, ({ members }) => members.length);
  return (
    <>
      <View style={[layout.seeThrough, styles.row]}>
        <Touchable
          aria-label={t("convoy.members.title")}
          style={layout.fill}
          onPress={() => navigation.navigate("ConvoyMembers")}
        >
          <Card floating style={styles.card}>
            <View style={styles.gap}>
              <Label kind="strong" numberOfLines={1} style={layout.fill}>
                {name}
              </Label>
              <Icon name="people" size={20} tone="primary" />
              <Label kind="strong" tone="primary">
                {Math.max(count, 1)}
              </Label>
            </View>
            <MainGap ride={ride} />
          </Card>
        </Touchable>
        <RoundButton
          icon="ellipsis-horizontal"
          label={t("convoy.options.title")}
          onPress={() => navigation.navigate("ConvoyOptions")}
        />
      </View>
      {roomForCard && <ConvoyRoute ride={ride} asNews />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  card: { minHeight: TOUCH.glove, justifyContent: "center", gap: 0, paddingVertical: 8 },
  gap: { flexDirection: "row", alignItems: "center", gap: 6 },
});
