import { useNavigation } from "@react-navigation/native";
import { eventCodeIn } from "@twotrack/core/scoring/links";
import { type ReactNode, useEffect } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button } from "../ui";

/** Opens the registration for a tapped link, and the competitor's view after a restart in the middle of a run. */
export function EventOpener(): ReactNode {
  const { device, events, faults } = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    function open(link: string | null): void {
      const code = link && eventCodeIn(link);
      if (code) navigation.navigate("EventJoin", { code });
    }
    device.links.first().then((link) => {
      if (events.run.state.run) navigation.navigate("EventDrive");
      open(link);
    }, faults.report);
    return device.links.watch(open);
  }, [device, events, faults, navigation]);
  return null;
}

export function ResumeEvent(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const driving = useWatch(useServices().events.run, ({ run }) => run !== null);
  return (
    driving && (
      <Button large icon="flag" label={t("events.home.resume")} onPress={() => navigation.navigate("EventDrive")} />
    )
  );
}
