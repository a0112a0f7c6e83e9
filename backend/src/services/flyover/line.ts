import { Path2D } from "@napi-rs/canvas";
import { HEIGHT, mix, project, type Projected, type Shot, WIDTH } from "./lens";
import { disc, night, TRAIL_COLOR, WHITE } from "./lettering";
import type { Overlay } from "./overlay";
import type { Clearance } from "./terrain";
import { spotAt, type Trail } from "./trail";

const START_COLOR = "#16A34A";
/** In pixels. Less than this is within the line's own width. */
const HIDDEN_BY = 3;
/** How far the line, with its rim, reaches to either side. */
const REACH = 8;

/** Claims the room that a step of the line takes. False when it is out of the picture. */
function claimStep(overlay: Overlay, from: Projected, to: Projected): boolean {
  const [left, right] = [Math.min(from.x, to.x) - REACH, Math.max(from.x, to.x) + REACH];
  const [top, bottom] = [Math.min(from.y, to.y) - REACH, Math.max(from.y, to.y) + REACH];
  if (right < 0 || left > WIDTH || bottom < 0 || top > HEIGHT) return false;
  overlay.claim(left, top, right - left, bottom - top);
  return true;
}

function traced(
  overlay: Overlay,
  trail: Trail,
  { pose, progress, nearM }: Shot,
  clearance: Clearance,
): { seen: Path2D; hidden: Path2D } {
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
      const shows = claimStep(overlay, from, to);
      if (shows && path !== open) path.moveTo(from.x, from.y);
      open = shows ? path : null;
      open?.lineTo(to.x, to.y);
    }
    from = to;
  }
  return paths;
}

/** The trail as far as it has been driven, faint where a hill hides it, and the vehicle at its tip. */
export function drawLine(overlay: Overlay, trail: Trail, shot: Shot, clearance: Clearance): void {
  const { pen } = overlay;
  const { seen, hidden } = traced(overlay, trail, shot, clearance);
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

  const dot = (x: number, y: number, radius: number, color: string): void => {
    overlay.claim(x - radius, y - radius, 2 * radius, 2 * radius);
    disc(pen, x, y, radius, color);
  };
  const pin = ({ x, y, depthM }: Projected, radius: number, color: string): void => {
    if (depthM < shot.nearM) return;
    dot(x, y + 2, radius + 6, night(0.25));
    dot(x, y, radius + 4.5, WHITE);
    dot(x, y, radius, color);
  };
  const tip = project(shot.pose, spotAt(trail, shot.progress));
  const pulse = (shot.seconds / 1.4) % 1;
  pin(project(shot.pose, spotAt(trail, 0)), 8, START_COLOR);
  pen.globalAlpha = 0.45 * (1 - pulse) * (1 - shot.closing);
  dot(tip.x, tip.y, mix(15, 48, pulse), TRAIL_COLOR);
  pen.globalAlpha = 1;
  pin(tip, mix(11, 8, shot.closing), TRAIL_COLOR);
}
