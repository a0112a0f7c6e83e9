import type { ComponentType, ReactNode } from "react";
import { useLeaveWhen } from "../../hooks/useLeaveWhen";
import { useRide } from "../../hooks/useRide";
import type { Ride } from "../../services/convoy/ride";

export interface RideProps {
  ride: Ride;
}

/** For a screen about the current convoy. It closes when there no longer is one. */
export function WithRide({ Content }: { Content: ComponentType<RideProps> }): ReactNode {
  const ride = useRide();
  useLeaveWhen(!ride);
  return ride && <Content key={ride.seat.key} ride={ride} />;
}
