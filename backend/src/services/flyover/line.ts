import { Path2D } from "@napi-rs/canvas";
import { mix, project, type Projected, type Shot } from "./lens";
import { disc, night, type Pen, TRAIL_COLOR, WHITE } from "./lettering";
import type { Clearance } from "./terrain";
import { spotAt, type Trail } from "./trail";

const START_COLOR = "#16A34A";
/** In pixels. Less than this is within the line's own width. */
const HIDDEN_BY = 3;

function traced(trail: Trail, { pose, progress, nearM }: Shot, clearance: Clearance): { seen: Path2D; hidden: Path2D } {
  const paths = { seen: new Path2D(), hidden: new Path2D() };
  const steps = trail.x.length - 1;
  const lastStep = Math.ceil(progress * steps);
  let from: Projected | null = null;
  let open: Path2D | null = null;
  for (let step = 0; step <= lastStep; step++) {
    const to = project(pose, spotAt(trail, Math.min(step / steps, progress)));
    if (!from || from.depthM < nearM || to.depthM < nearM || trail.driven[step] === trail.driven[step - 1]) {
      open = null;
    } else {
      if (step < lastStep && Math.hypot(to.x - from.x, to.y - from.y) < 2) continue;
      const path: Path2D = clearance(to) < -HIDDEN_BY ? paths.hidden : paths.seen;
      if (path !== open) path.moveTo(from.x, from.y);
      path.lineTo(to.x, to.y);
      open = path;
    }
    from = to;
  }
  return paths;
}

/** The trail as far as it has been driven, faint where a hill hides it, and the vehicle at its tip. */
export function drawLine(pen: Pen, trail: Trail, shot: Shot, clearance: Clearance): void {
  const { seen, hidden } = traced(trail, shot, clearance);
  const width = mix(8, 5.5, shot.closing);
  pen.lineCap = pen.lineJoin = "round";
  for (const [path, color, lineWidth] of [
    [hidden, `${TRAIL_COLOR}59`, width - 2],
    [seen, WHITE, width + 5],
    [seen, TRAIL_COLOR, width],
  ] as const) {
    pen.strokeStyle = color;
    pen.lineWidth = lineWidth;
    pen.stroke(path);
  }

  const pin = ({ x, y, depthM }: Projected, radius: number, color: string): void => {
    if (depthM < shot.nearM) return;
    disc(pen, x, y + 2, radius + 6, night(0.25));
    disc(pen, x, y, radius + 4.5, WHITE);
    disc(pen, x, y, radius, color);
  };
  const tip = project(shot.pose, spotAt(trail, shot.progress));
  const pulse = (shot.seconds / 1.4) % 1;
  pin(project(shot.pose, spotAt(trail, 0)), 8, START_COLOR);
  pen.globalAlpha = 0.45 * (1 - pulse) * (1 - shot.closing);
  disc(pen, tip.x, tip.y, mix(15, 48, pulse), TRAIL_COLOR);
  pen.globalAlpha = 1;
  pin(tip, mix(11, 8, shot.closing), TRAIL_COLOR);
}
