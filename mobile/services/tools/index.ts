import type { BaseServices } from "../base";
import type { GpxServices } from "../gpx";
import type { GuideServices } from "../guide";
import type { MapServices } from "../maps";
import { Obd } from "../obd/obd";
import { PeakFinder } from "../peaks/peakFinder";
import type { RecordingServices } from "../recording";
import { SurveyLibrary } from "../survey/library";
import { Surveyor } from "../survey/surveyor";
import { Odometers } from "../upkeep/odometers";
import { Reminders } from "../upkeep/reminders";
import type { VehicleServices } from "../vehicles";
import { WeatherAlerts } from "../weather/alerts";
import { Radar } from "../weather/radar";

export interface ToolServices {
  obd: Obd;
  odometers: Odometers;
  reminders: Reminders;
  peakFinder: PeakFinder;
  radar: Radar;
  weatherAlerts: WeatherAlerts;
  surveyor: Surveyor;
  surveys: SurveyLibrary;
}

export async function createToolServices(
  given: BaseServices & MapServices & VehicleServices & GuideServices & GpxServices & RecordingServices,
): Promise<ToolServices> {
  const odometers = await Odometers.open(given);
  return {
    odometers,
    obd: await Obd.open(given),
    peakFinder: await PeakFinder.open(given),
    surveyor: await Surveyor.open(given),
    surveys: new SurveyLibrary(given),
    radar: new Radar(given),
    weatherAlerts: new WeatherAlerts(given),
    reminders: new Reminders(given, odometers),
  };
}
