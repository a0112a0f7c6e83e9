import type { ComponentProps, ReactNode } from "react";
import { Label } from "./Label";
import { ProgressBar } from "./ProgressBar";

/** Stands in for `Loading` where it is known how far the work has come. */
export function Progress(bar: ComponentProps<typeof ProgressBar>): ReactNode {
  return (
    <>
      <Label role="status" tone="muted" centred>
        {bar.label}
      </Label>
      <ProgressBar {...bar} />
    </>
  );
}
