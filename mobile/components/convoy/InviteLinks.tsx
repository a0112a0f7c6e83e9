import { useNavigation } from "@react-navigation/native";
import { AppError } from "@twotrack/core/contract/error";
import { codePartOf } from "@twotrack/core/contract/links";
import { codeInLink } from "@twotrack/core/convoy/invite";
import { useEffect } from "react";
import { useServices } from "../../contexts/ServicesContext";

/** Opens the invite that started the app, and any that arrives while it runs. */
export function InviteLinks(): null {
  const { device, convoys, faults } = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    function open(link: string | null): void {
      if (!link || codePartOf(link, "convoy") === undefined) return;
      const code = codeInLink(link);
      if (!code) return faults.report(new AppError("common.damagedLink"));
      if (code === convoys.state.ride?.roster.state.convoy.inviteCode)
        navigation.navigate("Tabs", { screen: "Convoy" }, { pop: true });
      else navigation.navigate("JoinConvoy", { code });
    }
    device.links.first().then(open, faults.report);
    return device.links.watch(open);
  }, [device, convoys, faults, navigation]);
  return null;
}
