import type { PhoneCamera, ViewfinderProps } from "@twotrack/mobile/device/types/camera";
import { type ComponentType, type ReactNode, useEffect, useSyncExternalStore } from "react";
import { SimulatedPermitted } from "./permitted";
import { Switch } from "./switch";

function viewfinderOn(code: Switch<string | null>, picture: Switch<ReactNode>): ComponentType<ViewfinderProps> {
  return function Viewfinder({ onCode }) {
    const text = useSyncExternalStore(code.watch, code.current);
    useEffect(() => {
      if (text === null || !onCode) return;
      code.set(null);
      onCode(text);
    }, [text, onCode]);
    return useSyncExternalStore(picture.watch, picture.current);
  };
}

export class SimulatedCamera extends SimulatedPermitted implements PhoneCamera {
  /** What the lens sees. */
  readonly picture = new Switch<ReactNode>(null);
  private readonly code = new Switch<string | null>(null);
  readonly Viewfinder = viewfinderOn(this.code, this.picture);

  /** Holds a QR code with this text before the lens until a scanner has read it. */
  showCode(text: string): void {
    this.code.set(text);
  }
}
