import { placeOf } from "@twotrack/core/convoy/presence";
import type { ChoiceQuestion } from "../components/ui/ChoiceDialog";
import { useAsk } from "../contexts/AskContext";
import { seenText } from "../services/convoy/phrases";
import type { Ride } from "../services/convoy/ride";
import { useRouteToThem } from "./useRouteToThem";
import { useWords } from "./useWords";

/** Opens what is known of a member, and what can be done about them. */
export function useMemberActions({ roster, lead }: Ride): (memberId: string) => void {
  const wording = useWords();
  const ask = useAsk();
  const routeToThem = useRouteToThem();
  const { t, format } = wording;
  return (memberId) => {
    const member = roster.member(memberId);
    if (!member) return;
    const { nickname: name, vehicleLabel } = member;
    const place = placeOf(member.lastLat, member.lastLon);
    const choices: ChoiceQuestion["choices"] = place
      ? [{ label: t("convoy.routeTo"), act: () => routeToThem(name, place) }]
      : [];
    for (const action of roster.leads ? (["handOver", "remove"] as const) : []) {
      const sure = {
        label: t(`convoy.members.${action}`),
        danger: action === "remove",
        act: () => lead[action](memberId),
      };
      choices.push({
        ...sure,
        act: () => ask.choice({ title: name, body: t(`convoy.members.${action}Hint`, { name }), choices: [sure] }),
      });
    }
    const facts = [vehicleLabel, seenText(wording, member, roster.state.now), place && format.coordinates(place)];
    ask.choice({ title: name, body: facts.filter(Boolean).join("\n"), choices });
  };
}
