import type { Size } from "@twotrack/core/geo/camera";
import { CarSession, type Given } from "./session";

export function serveCar(given: Given): void {
  const { car } = given.device;
  if (!car) return;
  let session: CarSession | null = null;
  const follow = (size: Size | null): void => {
    session?.end();
    session = size && new CarSession(given, car, size);
  };
  follow(car.size.current());
  car.size.watch(follow);
}
