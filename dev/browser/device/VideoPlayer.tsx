import type { VideoPlayerProps } from "@twotrack/mobile/device/types/video";
import { type ComponentType, type ReactNode, useCallback } from "react";
import type { Disk } from "../../standins/disk";

export function videoPlayerOn(disk: Disk): ComponentType<VideoPlayerProps> {
  return function VideoPlayer({ uri, label }: VideoPlayerProps): ReactNode {
    const load = useCallback(
      (video: HTMLVideoElement) => {
        const address = URL.createObjectURL(new Blob([new Uint8Array(disk.bytesOf(uri) ?? [])], { type: "video/mp4" }));
        video.src = address;
        return () => URL.revokeObjectURL(address);
      },
      [uri],
    );
    return (
      <video ref={load} aria-label={label} autoPlay controls loop muted style={{ width: "100%", height: "100%" }} />
    );
  };
}
