import type { Permitted } from "@twotrack/mobile/device/types/permitted";
import { getAdapter } from "axios";
import { Disk } from "../../../dev/standins/disk";
import { SimulatedPhone } from "../../../dev/standins/phone";
import { server } from "../modules/system";

interface Sides<Subject> {
  standIn(phone: SimulatedPhone): Subject;
  adapter(): Subject;
}

/** Runs one suite against both sides. Each gives the ability, and the means to play the world around it. */
export function contract<Subject>(name: string, sides: Sides<Subject>, suite: (fresh: () => Subject) => void) {
  const host = { serverUrl: server.url, languages: ["en"], http: getAdapter("xhr") };
  describe(`${name}: the stand-in`, () =>
    suite(() => sides.standIn(new SimulatedPhone({ ...host, disk: new Disk() }))));
  describe(`${name}: the adapter`, () => suite(sides.adapter));
}

export function permittedContract(
  name: "camera" | "microphone" | "notifications",
  adapter: () => Permitted,
  native: { status: string },
) {
  contract(
    `Permission for the ${name}`,
    {
      standIn: (phone) => ({ ability: phone[name] as Permitted, refuse: () => phone[name].allowed.set("refused") }),
      adapter() {
        native.status = "undetermined";
        return { ability: adapter(), refuse: () => void (native.status = "denied") };
      },
    },
    (fresh) => {
      test("is unasked until it is asked for", async () => {
        const { ability } = fresh();
        expect(await ability.permission()).toBe("unasked");
        expect([await ability.ask(), await ability.permission()]).toEqual(["granted", "granted"]);
      });

      test("stays refused", async () => {
        const { ability, refuse } = fresh();
        refuse();
        expect([await ability.permission(), await ability.ask()]).toEqual(["refused", "refused"]);
      });
    },
  );
}
