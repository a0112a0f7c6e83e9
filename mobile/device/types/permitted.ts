import type { Permission } from "./system";

/** An ability that the driver must allow. */
export interface Permitted {
  permission(): Promise<Permission>;
  /** Shows the system's question, unless that has been answered for good. */
  ask(): Promise<Permission>;
}
