import type { ComponentType } from "react";
import type { Permitted } from "./permitted";

export interface ViewfinderProps {
  /** Called again and again while a QR code is in view. */
  onCode?: (text: string) => void;
}

export interface PhoneCamera extends Permitted {
  /** The back camera's picture, covering its parent. Only one may be mounted at a time. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
