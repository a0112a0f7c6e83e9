import { MeasuredLine } from "@twotrack/core/geo/line";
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
const HEAD_START_M = 300;

type OtherPhone = Services & { phone: SimulatedPhone };
export type Companion = OtherPhone & { nickname: string; vehicleLabel: string };

/** Other drivers, each with the app's real services on a phone of their own. */
export class Fleet {
  readonly companions = new Switch<Companion[]>([]);
  /** How many have a disk, and so can be woken after a reload. */
  readonly size = new Switch(0);

  constructor(
    private readonly host: Omit<Host, "disk">,
    private readonly diskOf: (number: number) => Promise<Disk>,
  ) {}

  /** Brings back those who are still in a convoy, standing where they last were. */
  async wake(route: LinePoint[]): Promise<void> {
    for (const number of Array(this.size.current()).keys()) {
      const companion = await this.switchOn(number);
      const place = companion.convoys.state.ride?.beacon.lastKnown;
      if (place) await this.lineUp(companion, route, new MeasuredLine(route).match(place).alongM);
    }
  }

  /** Founds a convoy, and returns the invite's code. */
  async addLeader(route: LinePoint[]): Promise<string> {
    const leader = await this.recruit();
    const { convoys, nickname, vehicleLabel } = leader;
    await signInAs(leader, `${crypto.randomUUID()}@example.org`);
    await convoys.create("Sample convoy", { nickname, vehicleLabel });
    await convoys.state.ride?.trail.go();
    await this.lineUp(leader, route, HEAD_START_M);
    return convoys.state.seat?.convoy.inviteCode ?? "";
  }

  async addMember(route: LinePoint[], code: string): Promise<void> {
    const alongM = SPACING_M * this.size.current();
    const member = await this.recruit();
    await member.convoys.join({ code, nickname: member.nickname, vehicleLabel: member.vehicleLabel });
    await this.lineUp(member, route, alongM);
  }

  /** Lends a phone that is no companion, and is switched off afterwards. */
  async withSparePhone<Result>(job: (spare: Services) => Promise<Result>): Promise<Result> {
    const spare = await this.phoneOn(new Disk());
    return job(spare).finally(() => spare.phone.clock.stop());
  }

  setOff(): void {
    for (const { phone } of this.companions.current()) phone.vehicle.driving.set(true);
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

  private async phoneOn(disk: Disk): Promise<OtherPhone> {
    const phone = new SimulatedPhone({ ...this.host, disk });
    return { ...(await createServices(phone.device)), phone };
  }

  private async switchOn(number: number): Promise<Companion> {
    const round = Math.floor(number / CALL_SIGNS.length);
    return {
      ...(await this.phoneOn(await this.diskOf(number))),
      nickname: `${CALL_SIGNS[number % CALL_SIGNS.length]} ${round || ""}`.trim(),
      vehicleLabel: VEHICLES[number % VEHICLES.length],
    };
  }

  private recruit(): Promise<Companion> {
    this.size.set(this.size.current() + 1);
    return this.switchOn(this.size.current() - 1);
  }

  private async lineUp(companion: Companion, route: LinePoint[], alongM: number): Promise<void> {
    await companion.phone.vehicle.drive(route, undefined, alongM);
    companion.phone.vehicle.driving.set(false);
    await companion.convoys.state.ride?.beacon.keep();
    this.companions.set([...this.companions.current(), companion]);
  }
}
