import type { ReactNode } from "react";
import { ConvoyLobby } from "../../components/convoy/ConvoyLobby";
import { ConvoyMap } from "../../components/convoy/ConvoyMap";
import { useRide } from "../../hooks/useRide";

export function ConvoyScreen(): ReactNode {
  const ride = useRide();
  return ride ? <ConvoyMap key={ride.seat.key} ride={ride} /> : <ConvoyLobby />;
}
