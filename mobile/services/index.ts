import type { Device } from "../device/device";
import { type AccountServices, createAccountServices } from "./account";
import { type BaseServices, createBaseServices } from "./base";
import { serveCar } from "./car";
import { type CrashServices, createCrashServices } from "./crashes";
import { type CloudServices, createCloudServices } from "./cloud";
import { type ConvoyServices, createConvoyServices } from "./convoy";
import { createEventServices, type EventServices } from "./events";
import { createGpxServices, type GpxServices } from "./gpx";
import { createGuideServices, type GuideServices } from "./guide";
import { createMapServices, type MapServices } from "./maps";
import { createRealtimeServices, type RealtimeServices } from "./realtime";
import { createRecordingServices, type RecordingServices } from "./recording";
import { createRouteServices, type RouteServices } from "./routes";
import { createToolServices, type ToolServices } from "./tools";
import { createVehicleServices, type VehicleServices } from "./vehicles";

export type Services = BaseServices &
  CrashServices &
  MapServices &
  AccountServices &
  RealtimeServices &
  VehicleServices &
  RouteServices &
  GuideServices &
  GpxServices &
  EventServices &
  RecordingServices &
  ConvoyServices &
  CloudServices &
  ToolServices;

function adding<Needed, Added>(
  create: (given: Needed) => Promise<Added>,
): <Given extends Needed>(given: Given) => Promise<Given & Added> {
  return async (given) => ({ ...given, ...(await create(given)) });
}

/** All of one phone's services, each feature built on those before it. */
export async function createServices(device: Device): Promise<Services> {
  const services = await createBaseServices(device)
    .then(adding(createCrashServices))
    .then(adding(createMapServices))
    .then(adding(createAccountServices))
    .then(adding(createRealtimeServices))
    .then(adding(createVehicleServices))
    .then(adding(createRouteServices))
    .then(adding(createGuideServices))
    .then(adding(createGpxServices))
    .then(adding(createRecordingServices))
    .then(adding(createCloudServices))
    .then(adding(createConvoyServices))
    .then(adding(createEventServices))
    .then(adding(createToolServices));
  serveCar(services);
  await services.locator.start();
  return services;
}
