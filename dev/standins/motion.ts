import { RADIANS } from "@twotrack/core/geo/point";
import type { Attitude, Pose } from "@twotrack/core/peaks/pose";
import type { Motion } from "@twotrack/mobile/device/types/motion";
import type { Stop } from "@twotrack/mobile/device/types/system";
import { Switch } from "./switch";

const INTERVAL_MS = 33;

export function attitudeOf(pose: Pose): Attitude {
  const [heading, pitch, roll] = [pose.heading, pose.pitch, pose.roll].map((degrees) => degrees * RADIANS);
  const beta = Math.asin(Math.cos(pitch) * Math.cos(roll));
  const gamma = Math.atan2(Math.cos(pitch) * Math.sin(roll), -Math.sin(pitch));
  return { alpha: Math.atan2(-Math.sin(gamma), Math.sin(beta) * Math.cos(gamma)) - heading, beta, gamma };
}

/** A phone held up to the horizon. */
export class SimulatedMotion implements Motion {
  readonly present = new Switch(true);
  /** The heading counts from magnetic north. */
  readonly heading = new Switch(0);
  readonly pitch = new Switch(0);
  readonly roll = new Switch(0);
  /** What a vehicle's steel adds to the compass. */
  readonly deviation = new Switch(0);

  async isAvailable(): Promise<boolean> {
    return this.present.current();
  }

  watch(listener: (attitude: Attitude) => void): Stop {
    const timer = setInterval(() => {
      const heading = this.heading.current() + this.deviation.current();
      listener(attitudeOf({ heading, pitch: this.pitch.current(), roll: this.roll.current() }));
    }, INTERVAL_MS);
    return () => clearInterval(timer);
  }
}
