/** How tracks are drawn, for the map and for its legend. Dashes count in line widths. */
export interface TrailMark {
  day: string;
  night: string;
  dash: number[];
}

/** By difficulty, and unrated at 0. The dashes tell the steps apart without the colours. */
export const TRAIL_MARKS: TrailMark[] = [
  { day: "#5B6472", night: "#C3CAD6", dash: [4, 0.8, 0.9, 0.8] },
  { day: "#0E7A32", night: "#5BE584", dash: [1, 0] },
  { day: "#0B63CE", night: "#6DB8FF", dash: [6, 0.8] },
  { day: "#E07000", night: "#FFC043", dash: [3, 0.9] },
  { day: "#D0141E", night: "#FF6B6B", dash: [1.6, 0.9] },
  { day: "#3B0764", night: "#E9A8FF", dash: [0.8, 0.8] },
];

/** Closed tracks wear red rings, like the sign. Those that close at times wear yellow beads. */
export const CLOSURE_MARKS = {
  closed: { rim: "#D0141E", middle: "#FFFFFF", middleSize: 0.5 },
  seasonal: { rim: "#3F2D00", middle: "#FFD21F", middleSize: 0.74 },
};
const BEAD_SPACING = 2.6;

/** Two dotted lines with round caps, one on the other. `size` is a share of the beads' width. */
export function closureBeads(closure: keyof typeof CLOSURE_MARKS): { color: string; size: number; dash: number[] }[] {
  const { rim, middle, middleSize } = CLOSURE_MARKS[closure];
  return [
    { color: rim, size: 1 },
    { color: middle, size: middleSize },
  ].map((bead) => ({ ...bead, dash: [0.01 / bead.size, BEAD_SPACING / bead.size] }));
}
