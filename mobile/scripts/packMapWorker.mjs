// The 3D view's page can load no script from the phone's files, and MapLibre's worker does not survive being bundled.
// So after an install its text is put into a JSON module, which the bundler leaves as it is.
import { readFileSync, writeFileSync } from "node:fs";

const worker = readFileSync(new URL(import.meta.resolve("maplibre-gl/dist/maplibre-gl-worker.mjs")), "utf8");
writeFileSync(new URL("../assets/mapWorker.json", import.meta.url), JSON.stringify({ worker }));
