import { DIFFICULTIES } from "@twotrack/core/routing/difficulty";
import { PREFERENCES, type Profile } from "@twotrack/core/routing/profile";
import { z } from "zod";
import type { BaseServices } from "../base";
import { dayOf } from "../base/day";
import { Observable } from "../base/observable";
import type { Garage } from "./garage";

const TRIP = {
  name: "trip",
  schema: z.object({
    prefer: z.enum(PREFERENCES).default("offroad"),
    maxDifficulty: z.literal(DIFFICULTIES).default(5),
    avoidFords: z.boolean().default(false),
    avoidProtected: z.boolean().default(false),
    /** Null is today, whichever day that is. */
    date: z.iso.date().nullable().default(null),
  }),
};

type Choices = z.infer<typeof TRIP.schema>;

/** When the driver sets out, and which ways they want. */
export class TripChoices extends Observable<Choices> {
  private constructor(
    private readonly base: BaseServices,
    private readonly vehicles: Garage,
    first: Choices,
  ) {
    super(first);
  }

  static async open(base: BaseServices, vehicles: Garage): Promise<TripChoices> {
    return new TripChoices(base, vehicles, (await base.records.get(TRIP)) ?? TRIP.schema.parse({}));
  }

  today(): string {
    return dayOf(this.base.device.clock.now());
  }

  /** For the active vehicle on the chosen date. A date that has passed gives way to today. */
  profile(): Profile {
    const { date, ...choices } = this.state;
    const { kind, widthM, heightM, weightT } = this.vehicles.active;
    const today = this.today();
    return { ...choices, vehicle: { kind, widthM, heightM, weightT }, date: date && date > today ? date : today };
  }

  /** For a drive that is under way, whatever date the driver plans for. */
  profileNow(): Profile {
    return { ...this.profile(), date: this.today() };
  }

  change(change: Partial<Choices>): Promise<void> {
    this.set(change);
    return this.base.records.put(TRIP, this.state);
  }

  /** Calls back when a choice or a vehicle changes the profile. Returns how to stop. */
  onProfile(changed: () => void): () => void {
    let known = JSON.stringify(this.profile());
    const compare = (): void => {
      const before = known;
      known = JSON.stringify(this.profile());
      if (known !== before) changed();
    };
    const stops = [this.store.subscribe(compare), this.vehicles.store.subscribe(compare)];
    return () => stops.forEach((stop) => stop());
  }
}
