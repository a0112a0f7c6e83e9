declare module "magvar" {
  /** Degrees by which magnetic north lies east of true north. */
  export function magvar(latitude: number, longitude: number, altitudeKm: number, when: Date): number;
}
