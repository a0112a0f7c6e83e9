import { bboxAround } from "@twotrack/core/geo/bbox";
import { travel } from "@twotrack/core/geo/point";
import type { Express } from "express";
import type { Samples } from "../samples";
import { capXml, polygonXml } from "./capXml";
import { type Health, SimulatedWeatherService } from "./service";

function storm({ start, route }: Samples): string[] {
  const { lat, lon } = route?.waypoints.at(-1) ?? travel(start, 0, 3000);
  const id = Date.now();
  return [
    capXml({
      id: `gusts-${id}`,
      area: `<areaDesc>Around the start</areaDesc>${polygonXml(bboxAround(start, 4000))}`,
      texts: {
        en: [
          "Gale-force gusts",
          "Gusts of up to 80 km/h from the west.",
          "Watch for fallen trees, and keep roof tents closed.",
        ],
        de: ["Sturmböen", "Böen bis 80 km/h aus West.", "Achte auf umgestürzte Bäume und lass Dachzelte zu."],
      },
    }),
    capXml({
      id: `thunder-${id}`,
      severity: "Severe",
      area: `<areaDesc>High ground</areaDesc><circle>${lat},${lon} 1.5</circle>`,
      texts: {
        en: [
          "Severe thunderstorms",
          "Up to 40 mm of rain in an hour, with hail.",
          "Stay off ridges, and out of fords.",
        ],
        de: ["Schwere Gewitter", "Bis zu 40 mm Regen in einer Stunde, mit Hagel.", "Meide Grate und Furten."],
      },
    }),
  ];
}

/** The simulated weather service, and the simulator's routes that steer it. It begins with no alerts. */
export async function weatherStandIn(host: Express, samples: Samples): Promise<SimulatedWeatherService> {
  const service = await SimulatedWeatherService.start();
  host.put("/dev/weather/health/:health", ({ params }, response) => {
    service.health = params.health as Health;
    response.sendStatus(204);
  });
  host.put("/dev/weather/alerts/:outlook", ({ params }, response) => {
    service.documents.clear();
    if (params.outlook === "storm") for (const xml of storm(samples)) service.documents.set(crypto.randomUUID(), xml);
    response.sendStatus(204);
  });
  return service;
}
