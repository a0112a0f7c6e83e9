import { travel } from "@twotrack/core/geo/point";
import { vi } from "vitest";
import { signIn } from "./accounts";
import { testPhone } from "./phone";

export type Rider = Awaited<ReturnType<typeof testPhone>>;
type Setup = Parameters<typeof testPhone>;

export const CAMP = { lat: 42.5, lon: 1.5 };

export function northOfCamp(metres: number) {
  return travel(CAMP, 0, metres);
}

export function eventually(check: () => unknown) {
  return vi.waitFor(check, { timeout: 25_000, interval: 25 });
}

export function rideOf(rider: Rider) {
  return rider.convoys.state.ride;
}

/** How `viewer`'s phone has `other`. */
export function seenBy(viewer: Rider, other: Rider) {
  return rideOf(viewer).roster.state.members.find(({ memberId }) => memberId === other.convoys.state.seat.memberId);
}

export function heard({ phone }: Rider, start: string) {
  return phone.log.current().filter((line) => line.startsWith(start));
}

export function activeAlerts({ sos }: Rider) {
  return sos.state.alerts.filter(({ status }) => status === "active");
}

async function settled(rider: Rider) {
  await rider.convoys.askPermissions();
  await vi.waitUntil(() => seenBy(rider, rider), { timeout: 25_000 });
  return rider;
}

export async function leaderOn(...setup: Setup) {
  const leader = await testPhone(...setup);
  await signIn(leader);
  await leader.convoys.create("Sunday run", { nickname: "Lead", vehicleLabel: "Pickup" });
  return settled(leader);
}

export function inviteOf(leader: Rider, nickname = "Sweep") {
  return { code: rideOf(leader).roster.state.convoy.inviteCode, nickname, vehicleLabel: "Enduro" };
}

export async function memberOf(leader: Rider, ...[url = leader.device.serverUrl, ...rest]: Partial<Setup>) {
  const member = await testPhone(url, ...rest);
  await member.convoys.join(inviteOf(leader));
  return settled(member);
}
