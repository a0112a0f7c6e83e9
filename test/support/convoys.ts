import { randomUUID } from "node:crypto";
import { seatSchema } from "@twotrack/core/contract/convoy";
import type { Caller } from "./accounts";

export const A_ROUTE = {
  name: "Ridge road",
  waypoints: [],
  geometry: [
    { lat: 42.5, lon: 1.5 },
    { lat: 42.51, lon: 1.5 },
  ],
  manoeuvres: [],
  straightSpans: [],
};

export function newConvoyBody(name = "Sunday run") {
  return { id: randomUUID(), name, nickname: "Lead", vehicleLabel: "Pickup" };
}

export async function found(leader: Caller, name?: string) {
  return seatSchema.parse((await leader.http.post("/api/convoys").send(newConvoyBody(name)).expect(200)).body);
}

export function askToJoin(caller: Caller, code: string, nickname = "Sweep") {
  return caller.http.post("/api/convoys/join").send({ code, nickname, vehicleLabel: "Enduro" });
}

export async function joinAs(caller: Caller, code: string, nickname?: string) {
  return seatSchema.parse((await askToJoin(caller, code, nickname).expect(200)).body);
}
