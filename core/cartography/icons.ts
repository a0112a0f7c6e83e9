/** SVG shapes round the origin, in screen points, drawn in order. */
export interface Icon {
  radius: number;
  shapes: { path: string; color: string }[];
}

export function discPath(radius: number): string {
  return `M${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

function badge(radius: number, color: string, glyph: string): Icon & { glyph: string } {
  const shapes = [
    { path: discPath(radius), color: "#FFFFFF" },
    { path: discPath(radius - 1), color },
    { path: glyph, color: "#FFFFFF" },
  ];
  return { radius, shapes, glyph };
}

function summit(color: string): Icon {
  return { radius: 4.5, shapes: [{ path: "M0 -4.5L4.5 3.5H-4.5Z", color }] };
}

export const POI_BADGES = {
  camping: badge(10, "#15803D", "M0 -6L6.2 4.5H1.9L0 0.2L-1.9 4.5H-6.2Z"),
  water: badge(9, "#0B79C4", "M0 -5.8C1.4 -3.4 3.8 -1 3.8 1.6A3.8 3.8 0 0 1 -3.8 1.6C-3.8 -1 -1.4 -3.4 0 -5.8Z"),
  fuel: badge(
    10,
    "#C2410C",
    "M-4.6 -5.2H1.8V5.2H-4.6ZM-3.4 -4V-1H0.6V-4ZM1.8 -0.4H3.4V3H4.2V-2L2.6 -3.6L3.3 -4.3L5.2 -2.4V4H2.4V0.6H1.8Z",
  ),
  viewpoint: badge(9, "#7C3AED", `M-6.2 0Q0 -7.6 6.2 0Q0 7.6 -6.2 0Z${discPath(2.3)}`),
};

/** By the name that a style's `icon-image` gives. */
export const MAP_ICONS: Record<string, Icon | undefined> = {
  peak: summit("#5B3A1E"),
  "peak-night": summit("#D9BE9B"),
  ...POI_BADGES,
  gate: badge(7, "#374151", "M-4 -3h1.3v6H-4ZM2.7 -3H4v6H2.7ZM-4 -2h8v1.2h-8ZM-4 0.8h8V2h-8Z"),
  ford: badge(7, "#1D6FB8", "M-4 -2q2 -2 4 0t4 0v1.4q-2 2 -4 0t-4 0ZM-4 1q2 -2 4 0t4 0v1.4q-2 2 -4 0t-4 0Z"),
};
