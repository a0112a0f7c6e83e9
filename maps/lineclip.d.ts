declare module "lineclip" {
  export function clipPolygon(
    ring: number[][],
    box: [west: number, south: number, east: number, north: number],
  ): number[][];
}
