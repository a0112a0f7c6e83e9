/** A receiver's heights, smoothed as they come. */
export interface Altimeter {
  smoothM: number;
  /** The top of the climb under way, or else the bottom of the descent. */
  levelM: number;
  climbing: boolean;
}

const SMOOTHING_S = 8;
/** A rise smaller than this is not yet a climb, and a dip smaller than this does not end one. */
const NOISE_M = 9;

export function nextAltimeter(
  before: Altimeter | null,
  ele: number,
  seconds: number,
): { altimeter: Altimeter; gainedM: number } {
  if (!before) return { altimeter: { smoothM: ele, levelM: ele, climbing: false }, gainedM: 0 };
  const smoothM = before.smoothM + ((ele - before.smoothM) * seconds) / (seconds + SMOOTHING_S);
  const riseM = smoothM - before.levelM;
  const climbing = before.climbing ? riseM > -NOISE_M : riseM >= NOISE_M;
  const levelM = climbing ? Math.max(before.levelM, smoothM) : Math.min(before.levelM, smoothM);
  return { altimeter: { smoothM, levelM, climbing }, gainedM: Math.max(levelM - before.levelM, 0) };
}
