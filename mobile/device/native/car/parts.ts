import materialGlyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json";
import {
  type AutoManeuver,
  KeepType,
  type Maneuver,
  ManeuverType,
  TrafficSide,
  type TravelEstimates,
  type TripPoint,
  TurnType,
} from "@iternio/react-native-auto-play";
import type { Manoeuvre } from "@twotrack/core/contract/route";
import { SOLID } from "../../../constants/theme";
import type { Length } from "../../../services/base/format";
import type { CarButton, CarTrip } from "../../types/car";

type Glyph = keyof typeof materialGlyphs;
type Kind<Union = Maneuver> = Union extends unknown ? Omit<Union, "id" | "travelEstimates" | "trafficSide"> : never;

const UNITS = { m: "meters", km: "kilometers", ft: "feet", mi: "miles" } as const;
export const BUTTON_GLYPHS: Record<CarButton["icon"], Glyph> = {
  zoomIn: "add",
  zoomOut: "remove",
  routes: "route",
  stop: "close",
  talk: "mic",
  send: "send",
};

export function glyph(name: Glyph): { type: "glyph"; codepoint: number } {
  return { type: "glyph", codepoint: materialGlyphs[name] };
}

function estimates({ amount, unit }: Length, seconds: number): TravelEstimates {
  return {
    distanceRemaining: { value: amount, unit: UNITS[unit] },
    timeRemaining: { seconds, timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone },
  };
}

export function tripPoints({ name, from, to, remaining, remainingS }: CarTrip): TripPoint[] {
  return [from, to].map(({ lat, lon }) => ({
    latitude: lat,
    longitude: lon,
    name,
    travelEstimates: estimates(remaining, remainingS),
  }));
}

function kindOf({ kind, side = "left", exit }: Manoeuvre): [Kind, Glyph] {
  const left = side === "left";
  const turn = (turnType: TurnType): Kind => ({ maneuverType: ManeuverType.Turn, turnType });
  const kinds: Record<Manoeuvre["kind"], [Kind, Glyph]> = {
    keep: [{ maneuverType: ManeuverType.Keep, keepType: left ? KeepType.Left : KeepType.Right }, `fork-${side}`],
    turn: [turn(left ? TurnType.NormalLeft : TurnType.NormalRight), `turn-${side}`],
    sharp: [turn(left ? TurnType.SharpLeft : TurnType.SharpRight), `turn-sharp-${side}`],
    uturn: [turn(TurnType.UTurnLeft), "u-turn-left"],
    straight: [{ maneuverType: ManeuverType.Straight }, "straight"],
    roundabout: [{ maneuverType: ManeuverType.Roundabout, exitNumber: exit }, "roundabout-left"],
    arrive: [{ maneuverType: ManeuverType.Arrive }, "flag"],
  };
  return kinds[kind];
}

export function maneuverOf({ step }: CarTrip): AutoManeuver {
  if ("title" in step)
    return {
      type: "message",
      title: step.title,
      text: step.text,
      cardBackgroundColor: step.urgent ? SOLID.red : SOLID.blue,
    };
  const [kind, symbol] = kindOf(step.manoeuvre);
  return [
    {
      ...kind,
      type: "routing",
      id: String(step.manoeuvre.atM),
      trafficSide: TrafficSide.Right,
      travelEstimates: estimates(step.distance, step.inS),
      attributedInstructionVariants: [{ text: step.text }],
      symbolImage: glyph(symbol),
      cardBackgroundColor: SOLID.blue,
    },
  ];
}
