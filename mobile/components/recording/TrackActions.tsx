import { useNavigation } from "@react-navigation/native";
import type { Track } from "@twotrack/core/contract/track";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useAttempt } from "../../hooks/useAttempt";
import { useWords } from "../../hooks/useWords";
import { Failure, IconBadge, type IconName, Label, Touchable } from "../ui";

interface TrackActionsProps {
  id: string;
  /** Missing while it is being read. */
  track?: Track;
  onDelete: () => void;
}

export function TrackActions({ id, track, onDelete }: TrackActionsProps): ReactNode {
  const { tracks, trackUses } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const { run, busy, problem } = useAttempt();
  const whole = async (): Promise<Track> => track ?? tracks.get(id);
  const actions: { label: string; icon: IconName; tone: Tone; act: () => unknown }[] = [
    {
      label: t("tracks.video"),
      icon: "film",
      tone: "secondary",
      act: () => navigation.navigate("Video", { trackId: id }),
    },
    {
      label: t("tracks.export"),
      icon: "share-outline",
      tone: "primary",
      act: async () => trackUses.exportGpx(await whole()),
    },
    {
      label: t("tracks.asRoute"),
      icon: "trail-sign",
      tone: "success",
      act: async () => navigation.navigate("Route", { id: (await trackUses.saveAsRoute(await whole())).id }),
    },
    { label: t("common.delete"), icon: "trash-outline", tone: "danger", act: onDelete },
  ];
  return (
    <>
      {problem && <Failure problem={problem} />}
      <View style={styles.row}>
        {actions.map(({ label, icon, tone, act }) => (
          <Touchable key={icon} aria-label={label} disabled={busy} style={styles.action} onPress={() => run(act)}>
            <IconBadge name={icon} tone={tone} />
            <Label kind="small" centred>
              {label}
            </Label>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
  action: { flexGrow: 1, alignItems: "center", gap: 2 },
});
