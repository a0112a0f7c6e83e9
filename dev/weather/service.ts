import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import type { WeatherSources } from "@twotrack/backend/config/weather";
import express, { type Express } from "express";
import { paintRain } from "./rain";

const STEP_MS = 5 * 60_000;
const EXCEPTION = '<ServiceExceptionReport><ServiceException code="InvalidDimensionValue"/></ServiceExceptionReport>';

export type Health = "well" | "slow" | "down" | "errorPage";

function capabilities(): string {
  const newest = Math.floor(Date.now() / STEP_MS) * STEP_MS;
  const [start, end] = [newest - 48 * STEP_MS, newest].map((instant) => new Date(instant).toISOString());
  return `<WMS_Capabilities version="1.3.0" xmlns="http://www.opengis.net/wms">
    <Service><Name>WMS</Name><Title>Simulated weather</Title></Service>
    <Capability><Layer><CRS>EPSG:3857</CRS>
      <Layer><Name>rain</Name><Dimension name="time" units="ISO8601">${start}/${end}/PT5M</Dimension></Layer>
    </Layer></Capability>
  </WMS_Capabilities>`;
}

/** A weather service on a port of its own: a WMS with a rain layer, and an Atom feed that links to CAP messages. */
export class SimulatedWeatherService {
  health: Health = "well";
  /** The feed's CAP documents, by name. */
  readonly documents = new Map<string, string | Buffer>();
  readonly requests: string[] = [];
  private readonly server: Server = this.app().listen(0, "127.0.0.1").unref();

  static async start(): Promise<SimulatedWeatherService> {
    const service = new SimulatedWeatherService();
    await once(service.server, "listening");
    return service;
  }

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  get sources(): WeatherSources {
    return { radar: { url: `${this.url}/wms`, layer: "rain" }, alertFeeds: [{ url: `${this.url}/feed` }], refreshS: 1 };
  }

  stop(): void {
    this.server.close().closeAllConnections();
  }

  private app(): Express {
    return express()
      .use((request, response, next) => {
        this.requests.push(request.url);
        if (this.health === "well") next();
        if (this.health === "down") request.socket.destroy();
        if (this.health === "errorPage") response.send("<html><body><h1>Down for maintenance</h1></body></html>");
      })
      .get("/feed", (_request, response) => {
        const entries = [...this.documents.keys()].map(
          (name) => `<entry><id>${name}</id><link type="application/cap+xml" href="/cap/${name}"/></entry>`,
        );
        response.type("xml").send(`<feed xmlns="http://www.w3.org/2005/Atom">${entries.join("")}</feed>`);
      })
      .get("/cap/:name", ({ params }, response) => void response.type("xml").send(this.documents.get(params.name)))
      .get("/wms", async (request, response) => {
        const { REQUEST, CRS, BBOX, TIME, WIDTH } = request.query as Record<string, string>;
        if (REQUEST === "GetCapabilities") response.type("xml").send(capabilities());
        else if (CRS !== "EPSG:3857" || Date.parse(TIME) % STEP_MS !== 0) response.type("xml").send(EXCEPTION);
        else response.type("png").send(await paintRain(BBOX.split(",").map(Number), Date.parse(TIME), Number(WIDTH)));
      });
  }
}
