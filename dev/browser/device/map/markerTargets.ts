import { type Camera, offsetOf } from "@twotrack/core/geo/camera";
import { getOrMake } from "@twotrack/core/work/collections";
import type { FlatMapProps } from "@twotrack/mobile/device/types/flatMap";

export const SLOP = 6;
const CLEAR_PIXEL = "data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7";
/** Those off the screen all wait here, so that a move of the map lays none of them out. */
const OFF_SCREEN = { left: "-999px", top: "0" };

interface Hand {
  tap(id: string): void;
  drag(id: string, event: PointerEvent): void;
  drop(id: string, event: PointerEvent): void;
}

interface Target {
  image: HTMLImageElement;
  style: Record<string, string | number>;
  draggable?: boolean;
}

function restyle({ image, style }: Target, changes: Target["style"]): void {
  for (const [property, value] of Object.entries(changes))
    if (style[property] !== value) image.style.setProperty(property, String((style[property] = value)));
}

/** A clear element over each marker that has a label, for fingers and screen readers. */
export class MarkerTargets {
  readonly element = document.createElement("div");
  private readonly targets = new Map<string, Target>();

  constructor(private readonly hand: Hand) {
    this.element.style.cssText = "position: absolute; inset: 0; contain: strict; pointer-events: none";
  }

  show({ markers, size: map, onMarkerTap }: FlatMapProps, camera: Camera): void {
    const gone = new Map(this.targets);
    for (const { id, position, label, size, draggable, order } of markers) {
      if (!label) continue;
      gone.delete(id);
      const target = getOrMake(this.targets, id, () => this.add(id));
      const { x, y } = offsetOf(camera, position);
      const [left, top] = [x + (map.width - size.width) / 2, y + (map.height - size.height) / 2].map(Math.round);
      const onScreen = left > -size.width && left < map.width && top > -size.height && top < map.height;
      restyle(target, onScreen ? { left: `${left}px`, top: `${top}px`, "z-index": order } : OFF_SCREEN);
      restyle(target, {
        // All padding, so that there is nothing to paint.
        padding: `${size.height / 2}px ${size.width / 2}px`,
        "pointer-events": draggable || (onMarkerTap && id !== "vehicle") ? "auto" : "none",
      });
      if (target.image.alt !== label) target.image.alt = label;
      target.draggable = draggable;
    }
    for (const [id, { image }] of gone) {
      image.remove();
      this.targets.delete(id);
    }
  }

  private add(id: string): Target {
    const image = this.element.appendChild(Object.assign(new Image(), { src: CLEAR_PIXEL, draggable: false }));
    image.style.cssText = "position: absolute; box-sizing: content-box; width: 0; height: 0";
    const target: Target = { image, style: {} };
    image.onpointerdown = (down) => {
      let dragged = false;
      image.setPointerCapture(down.pointerId);
      image.onpointermove = (move) => {
        if (target.draggable && Math.hypot(move.x - down.x, move.y - down.y) > SLOP) dragged = true;
        if (dragged) this.hand.drag(id, move);
      };
      image.onpointerup = (up) => {
        image.onpointermove = image.onpointerup = null;
        if (dragged) this.hand.drop(id, up);
        else this.hand.tap(id);
      };
    };
    return target;
  }
}
