import type { Profile } from "@twotrack/core/routing/profile";
import { useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";

/** The active vehicle, the date and the routing choices. It is a new object only when one of them changes. */
export function useProfile(): Profile {
  const { trip } = useServices();
  const [profile, setProfile] = useState(() => trip.profile());
  useEffect(() => trip.onProfile(() => setProfile(trip.profile())), [trip]);
  return profile;
}
