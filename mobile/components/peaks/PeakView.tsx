import type { Size } from "@twotrack/core/geo/camera";
import { clamp, RADIANS } from "@twotrack/core/geo/point";
import { assignSlots, focalLength, placeOverlay } from "@twotrack/core/peaks/overlay";
import { pointerTo } from "@twotrack/core/peaks/pointer";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useLoaded } from "../../hooks/useLoaded";
import { usePose } from "../../hooks/usePose";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { compassPoint } from "../../services/guide/phrases";
import type { Lookout } from "../../services/peaks/peakFinder";
import { Banner } from "../ui";
import { OverCamera } from "./OverCamera";
import { PeakControls } from "./PeakControls";
import { PeakLabels } from "./PeakLabels";

const UNSHIFTED = { heading: 0, pitch: 0 };
const MOST_PITCH_SHIFT = 45;
const ARROWS = { left: "arrow-back", right: "arrow-forward", up: "arrow-up", down: "arrow-down" } as const;

/** What lies over the camera's picture. A drag lines it up with the real skyline. */
export function PeakView({ lookout, size }: { lookout: Lookout; size: Size }): ReactNode {
  const { peakFinder, device } = useServices();
  const wording = useWords();
  const { fieldOfView } = useWatch(peakFinder.lens);
  const lens = useMemo(() => ({ ...size, fieldOfView }), [size, fieldOfView]);
  const slots = useMemo(() => assignSlots(lookout.peaks, lens), [lookout, lens]);
  const hasSensors = useLoaded(useCallback(() => device.motion.isAvailable(), [device])).value !== false;
  const sensed = usePose();
  const [shift, setShift] = useState(UNSHIFTED);
  const unshift = useCallback(() => setShift(UNSHIFTED), []);
  const drag = useMemo(() => {
    const degreesPerPoint = 1 / focalLength(lens) / RADIANS;
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onChange(({ changeX, changeY }) =>
        setShift(({ heading, pitch }) => ({
          heading: heading - changeX * degreesPerPoint,
          pitch: clamp(pitch + changeY * degreesPerPoint, -MOST_PITCH_SHIFT, MOST_PITCH_SHIFT),
        })),
      );
  }, [lens]);

  const heading = (((sensed.heading + lookout.declination + shift.heading) % 360) + 360) % 360;
  // In landscape the screen has turned with the phone already.
  const roll = sensed.roll - (size.width > size.height ? Math.round(sensed.roll / 90) * 90 : 0);
  const pose = { heading, pitch: sensed.pitch + shift.pitch };
  const overlay = placeOverlay(lookout.skyline, slots, lens, pose);
  const pointer = pointerTo(
    slots.map(({ peak }) => peak),
    lens,
    pose,
  );
  return (
    <>
      <PeakLabels {...overlay} size={size} roll={roll} />
      {pointer && (
        <View style={styles.pointer}>
          <Banner
            icon={ARROWS[pointer.way]}
            color={SOLID.blue}
            text={wording.t(`peaks.turn.${pointer.way}`, { name: pointer.peak.name })}
          />
        </View>
      )}
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <OverCamera
        subtitle={`${Math.round(heading) % 360}° ${compassPoint(wording, heading)} · ${wording.format.height(lookout.eyeM)}`}
      >
        <PeakControls lookout={lookout} hasSensors={hasSensors} onUnshift={shift === UNSHIFTED ? undefined : unshift} />
      </OverCamera>
    </>
  );
}

const styles = StyleSheet.create({
  pointer: { position: "absolute", top: "30%", left: 16, right: 16, pointerEvents: "none" },
});
