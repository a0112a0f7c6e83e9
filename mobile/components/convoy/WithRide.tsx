import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ComponentType, type ReactNode, useEffect } from "react";
import { useRide } from "../../hooks/useRide";
import type { Ride } from "../../services/convoy/ride";

export interface RideProps {
  ride: Ride;
}

/** For a screen about the current convoy. It closes when there no longer is one. */
export function WithRide({ Content }: { Content: ComponentType<RideProps> }): ReactNode {
  const ride = useRide();
  const navigation = useNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (!ride && focused && navigation.isFocused()) navigation.goBack();
  }, [ride, focused, navigation]);
  return ride && <Content key={ride.seat.key} ride={ride} />;
}
