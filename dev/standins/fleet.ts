import type { LinePoint } from "@twotrack/core/geo/point";
import { createServices, type Services } from "@twotrack/mobile/services";
import { Disk } from "./disk";
import { signInAs } from "./logins";
import { type Host, SimulatedPhone } from "./phone";
import { Switch } from "./switch";
import { mumble } from "./voice";

const CALL_SIGNS = ["Ibex", "Marmot", "Lynx", "Badger", "Falcon", "Otter", "Chamois", "Raven", "Fox", "Bison"];
const VEHICLES = ["White pickup", "Green 4x4", "Enduro", "Camper truck", "Quad"];
const SPACING_M = 120;

export type Companion = Services & { phone: SimulatedPhone; name: string };

/** Other drivers, each with the app's real services on a phone of their own. */
export class Fleet {
  readonly companions = new Switch<Companion[]>([]);
  private made = 0;

  constructor(private readonly host: Omit<Host, "disk">) {}

  /** Founds a convoy, sets off, and returns the invite's code. */
  async addLeader(route: LinePoint[]): Promise<string> {
    const { convoys } = await this.add(route, async (companion, vehicleLabel) => {
      await signInAs(companion, `${crypto.randomUUID()}@example.org`);
      await companion.convoys.create("Sample convoy", { nickname: companion.name, vehicleLabel });
    });
    await convoys.state.ride?.trail.go();
    return convoys.state.seat?.convoy.inviteCode ?? "";
  }

  async addMember(route: LinePoint[], code: string): Promise<void> {
    await this.add(route, ({ convoys, name }, vehicleLabel) => convoys.join({ code, nickname: name, vehicleLabel }));
  }

  async talk({ convoys, talk }: Companion): Promise<void> {
    if (convoys.state.seat) await talk.send(convoys.state.seat.key, mumble(3));
  }

  async callForHelp({ convoys, sos, phone }: Companion): Promise<void> {
    phone.vehicle.driving.set(false);
    if (convoys.state.ride) await sos.raise(convoys.state.ride);
  }

  async pass(seconds: number): Promise<void> {
    await Promise.all(this.companions.current().map(({ phone }) => phone.vehicle.pass(seconds)));
  }

  private async add(
    route: LinePoint[],
    enter: (companion: Companion, vehicleLabel: string) => Promise<void>,
  ): Promise<Companion> {
    const number = this.made++;
    const name = `${CALL_SIGNS[number % CALL_SIGNS.length]} ${Math.floor(number / CALL_SIGNS.length) || ""}`.trim();
    const phone = new SimulatedPhone({ ...this.host, disk: new Disk() });
    const companion = { ...(await createServices(phone.device)), phone, name };
    await enter(companion, VEHICLES[number % VEHICLES.length]);
    await phone.vehicle.drive(route, undefined, SPACING_M * number);
    this.companions.set([...this.companions.current(), companion]);
    return companion;
  }
}
