import type { Xy } from "@twotrack/core/geo/tiles";
import type { Landmark } from "./landmarks";
import { ease, mix, project, type Shot, type Spot, WIDTH } from "./lens";
import { disc, fitted, night, type Pen, setLettering, WHITE, write } from "./lettering";
import type { Overlay } from "./overlay";
import type { Clearance } from "./terrain";
import { spotAt, type Trail } from "./trail";
import type { VideoWords } from "./words";

const POLE = 30;
const FOOT = 5;

export interface Sign extends Spot {
  name: string;
  altitude: string | null;
  width: number;
  height: number;
}

export function signsFor(pen: Pen, landmarks: Landmark[], words: VideoWords): Sign[] {
  setLettering(pen, { size: 21 });
  return landmarks.map(({ ele, ...landmark }) => {
    const name = fitted(pen, landmark.name, 300);
    const altitude = ele === undefined ? null : words.height(ele);
    const width = Math.max(pen.measureText(name).width, 70) + 24;
    return { ...landmark, name, altitude, width, height: altitude ? 56 : 36 };
  });
}

function drawSign(overlay: Overlay, { name, altitude, width, height }: Sign, { x, y }: Xy): void {
  const { pen } = overlay;
  const top = y - POLE - height;
  overlay.claim(x - width / 2, top, width, height + POLE + FOOT);
  pen.fillStyle = night(0.72);
  pen.fillRect(x - 1, y - POLE, 2, POLE);
  pen.beginPath();
  pen.roundRect(x - width / 2, top, width, height, 12);
  pen.fill();
  disc(pen, x, y, FOOT, night(0.8));
  disc(pen, x, y, 3, WHITE);
  write(pen, name, x, top + 25, { size: 21 });
  if (altitude) write(pen, altitude, x, top + 46, { size: 17, light: true });
}

/** Every reason to hide a sign fades it, so that none flickers though each frame is drawn by itself. */
export function drawSigns(overlay: Overlay, signs: Sign[], trail: Trail, shot: Shot, clearance: Clearance): void {
  const tip = project(shot.pose, spotAt(trail, shot.progress));
  const taken = [{ x: tip.x, y: tip.y, width: 30, height: 30, opacity: 1 }];
  const furthestM = Math.max(4.2 * trail.chaseM, 7000);
  for (const sign of signs) {
    const at = project(shot.pose, sign);
    if (at.depthM < shot.nearM) continue;
    const middle = at.y - POLE - sign.height / 2;
    let opacity =
      ease(0.3, 0, shot.closing) *
      ease(furthestM, 0.96 * furthestM, at.depthM) *
      ease(-9, -6, clearance(at)) *
      ease(WIDTH / 2 + 30, WIDTH / 2 - 10, Math.abs(at.x - WIDTH / 2) + sign.width / 2) *
      ease(1010, 950, at.y) *
      ease(150, 190, middle);
    for (const other of taken) {
      const apartX = Math.abs(other.x - at.x) - (other.width + sign.width) / 2;
      const apartY = Math.abs(other.y - middle) - (other.height + sign.height) / 2;
      opacity *= mix(1, ease(0, 8, Math.max(apartX, apartY)), Math.min(8 * other.opacity, 1));
    }
    if (opacity < 0.01) continue;
    taken.push({ ...sign, x: at.x, y: middle, opacity });
    overlay.pen.globalAlpha = opacity;
    drawSign(overlay, sign, at);
  }
  overlay.pen.globalAlpha = 1;
}
