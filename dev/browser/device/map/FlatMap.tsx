import type { FlatMapProps } from "@twotrack/mobile/device/types/flatMap";
import { type ComponentType, type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import type { Disk } from "../../../standins/disk";
import { OlMap } from "./olMap";

export function flatMapOn(disk: Disk): ComponentType<FlatMapProps> {
  const worker = new Worker(new URL("./worker", location.href));
  return function FlatMap(props: FlatMapProps): ReactNode {
    const host = useRef<HTMLDivElement & { map?: OlMap }>(null);
    const create = useEffectEvent((element: HTMLElement) => new OlMap(element, disk, worker, props));
    useEffect(() => {
      if (!host.current) return;
      const map = (host.current.map = create(host.current));
      return () => map.dispose();
    }, []);
    useEffect(() => host.current?.map?.update(props));
    return (
      <div
        ref={host}
        data-testid="map"
        style={{
          ...props.size,
          position: "absolute",
          zIndex: 0,
          touchAction: "none",
          userSelect: "none",
          background: props.background,
        }}
      />
    );
  };
}
