/** SVG shapes round the origin, in screen points, drawn in order. */
export interface Icon {
  radius: number;
  shapes: { path: string; color: string }[];
}

export function discPath(radius: number): string {
  return `M${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

function badge(radius: number, color: string, glyph: string): Icon {
  const shapes = [
    { path: discPath(radius), color: "#FFFFFF" },
    { path: discPath(radius - 1), color },
    { path: glyph, color: "#FFFFFF" },
  ];
  return { radius, shapes };
}

function summit(color: string): Icon {
  return { radius: 4.5, shapes: [{ path: "M0 -4.5L4.5 3.5H-4.5Z", color }] };
}

/** By the name that a style's `icon-image` gives. */
export const MAP_ICONS: Record<string, Icon | undefined> = {
  peak: summit("#5B3A1E"),
  "peak-night": summit("#D9BE9B"),
  gate: badge(7, "#374151", "M-4 -3h1.3v6H-4ZM2.7 -3H4v6H2.7ZM-4 -2h8v1.2h-8ZM-4 0.8h8V2h-8Z"),
  ford: badge(7, "#1D6FB8", "M-4 -2q2 -2 4 0t4 0v1.4q-2 2 -4 0t-4 0ZM-4 1q2 -2 4 0t4 0v1.4q-2 2 -4 0t-4 0Z"),
};
