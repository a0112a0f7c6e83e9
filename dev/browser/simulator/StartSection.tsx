import { Fragment, type ReactNode } from "react";
import type { Simulator } from "./simulator";

/** Where to tap on the phone, and what to press here after that. */
const THINGS_TO_TRY = [
  { feature: "Navigation", taps: "Routes › the demo route › Navigate", press: "Drive the route" },
  { feature: "Live convoy", taps: "Convoy › Sample convoy", press: "Drive the route" },
  { feature: "Running event", taps: "Events › Sample rally › Start", press: "Drive to the checkpoints" },
  { feature: "GPX import", taps: "Any screen", press: "Open with Twotrack" },
  { feature: "Recorded track", taps: "More › Tracks" },
  { feature: "Vehicle", taps: "More › Vehicles › Gauges or Reminders" },
  { feature: "Weather", taps: "More › Weather" },
  { feature: "Country pack", taps: "More › Offline Areas › Download a country", press: "Sign in with Premium" },
];

export function StartSection({ samples }: Simulator): ReactNode {
  if (!samples?.route) return null;
  return (
    <section className="start">
      <h2>Things to try</h2>
      <dl>
        {THINGS_TO_TRY.map(({ feature, taps, press }) => (
          <Fragment key={feature}>
            <dt>{feature}</dt>
            <dd>
              {taps}
              {press && (
                <>
                  , then <b>{press}</b> below
                </>
              )}
            </dd>
          </Fragment>
        ))}
      </dl>
    </section>
  );
}
