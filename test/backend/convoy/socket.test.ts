import { randomUUID } from "node:crypto";
import { eraseEndedConvoys } from "@twotrack/backend/models/convoy/convoys";
import type { Seat } from "@twotrack/core/contract/convoy";
import { unpackFrame } from "@twotrack/core/convoy/frame";
import pg from "pg";
import { io } from "socket.io-client";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { mumble } from "../../../dev/standins/voice";
import { type Caller, newGuest, newUser } from "../../support/accounts";
import { found, joinAs } from "../../support/convoys";
import { eventually } from "../../support/riders";
import { testServer } from "../../support/server";

const { url, hub, addNode, databaseUrl } = await testServer();
const pool = new pg.Pool({ connectionString: databaseUrl, max: 1 });
afterAll(() => pool.end());

function dial(token: string, node = url) {
  const socket = io(node, { auth: { token }, transports: ["websocket"], reconnection: false, forceNew: true });
  onTestFinished(() => void socket.close());
  return socket;
}

async function connect({ token }: Caller, { key }: Seat, node = url) {
  const socket = dial(token, node);
  const got = vi.fn();
  const ask = (event: string, payload = {}) => socket.emitWithAck(event, { key, ...payload });
  const enter = async () => (await ask("convoy_enter", { rosterRevision: 0, voiceRevision: 0 })).reply;
  socket.onAny(got);
  await enter();
  return { socket, got, ask, enter };
}

async function convoyOfTwo(memberNode = url) {
  const [owner, guest] = [await newUser(url), await newGuest(url)];
  const lead = await found(owner);
  const seat = await joinAs(guest, lead.convoy.inviteCode);
  return { owner, seat, leader: await connect(owner, lead), member: await connect(guest, seat, memberNode) };
}

const aCall = () => ({ id: randomUUID(), lat: 42.5, lon: 1.5, positionAgeS: 0, waitedS: 0 });
const aWord = () => ({
  id: randomUUID(),
  durationS: 0.5,
  waitedS: 0,
  index: 0,
  count: 1,
  audio: Buffer.from(mumble(0.5).bytes).toString("base64"),
});

test("a socket needs a good token, and is closed by a message that is too large", async () => {
  const refusal = await new Promise((resolve) => dial("wrong").on("connect_error", resolve));
  expect(refusal).toMatchObject({ data: { status: 401 } });
  const { member } = await convoyOfTwo();
  await expect(member.ask("voice", { ...aWord(), audio: "A".repeat(40_000) })).rejects.toThrow("disconnected");
});

test("each event is checked against its schema", async () => {
  const { member } = await convoyOfTwo();
  const replies = await Promise.all([
    member.socket.emitWithAck("position", [91, 0, null, 0]),
    member.socket.emitWithAck("sos", null),
    member.ask("sos", { ...aCall(), lat: "north" }),
    member.ask("sos_resolved", { id: "1" }),
    member.ask("voice", { ...aWord(), durationS: 21 }),
    member.ask("voice", { ...aWord(), index: 1 }),
  ]);
  expect(replies.map(({ refusal }) => refusal.status)).toEqual(replies.map(() => 400));
});

test("a removed member is neither heard nor told any more", async () => {
  const { owner, seat, leader, member } = await convoyOfTwo();
  await owner.http.delete(`/api/convoys/${seat.convoy.id}/members/${seat.memberId}`).expect(204);
  await eventually(() => expect(member.got).toHaveBeenCalledWith("convoy_closed", expect.anything()));
  member.got.mockClear();
  await leader.ask("sos", aCall());
  await eventually(() => expect(leader.got).toHaveBeenCalledWith("sos", expect.anything()));
  const replies = await Promise.all([
    member.socket.emitWithAck("position", [1, 1, null, 0]),
    member.ask("sos", aCall()),
    member.ask("sos_resolved", aCall()),
    member.ask("voice", aWord()),
    member.ask("trail_piece", { from: 0 }),
  ]);
  expect(replies.map(({ refusal }) => refusal.code)).toEqual(replies.map(() => "convoy.notMember"));
  expect(member.got).not.toHaveBeenCalled();
});

test("a member can't lay the trail, resolve another's SOS or fetch another convoy's voice", async () => {
  const [{ leader, member }, other] = [await convoyOfTwo(), await convoyOfTwo()];
  const [call, word] = [aCall(), aWord()];
  await Promise.all([leader.ask("sos", call), leader.ask("voice", word)]);
  const query = { id: word.id, format: "opus", index: 0 };
  expect((await member.ask("voice_piece", query)).reply.count).toBe(1);
  expect((await other.member.ask("voice_piece", query)).refusal.status).toBe(404);
  expect((await member.ask("sos_resolved", call)).refusal.code).toBe("convoy.notYourSos");
  expect((await member.ask("trail", { trailId: call.id, from: 0, points: [] })).refusal.code).toBe("convoy.notLeader");
});

test("a flood of positions meets its limit, and the member's first SOS still goes through", async () => {
  const { leader, member } = await convoyOfTwo();
  const replies = await Promise.all(
    Array.from({ length: 310 }, () => member.socket.emitWithAck("position", [1, 1, 0, Date.now()])),
  );
  expect(replies.at(-1).refusal.status).toBe(429);
  const call = aCall();
  expect([await member.ask("sos", call), await member.ask("sos", call)]).toEqual([{}, {}]);
  expect((await leader.enter()).alerts).toMatchObject([{ id: call.id }]);
});

test("a late position never replaces a newer one, and none is dated ahead", async () => {
  const { leader, member } = await convoyOfTwo();
  await member.socket.emitWithAck("position", [2, 2, null, Date.now() + 3_600_000]);
  await member.socket.emitWithAck("position", [1, 1, null, Date.now() - 60_000]);
  const { now, sightings } = unpackFrame((await leader.enter()).frame);
  expect(sightings).toMatchObject([{ lat: 2 }]);
  expect(sightings[0].seenAt).toBeLessThanOrEqual(now);
});

test("an SOS reaches the other node even when the broadcast is lost", async () => {
  const { leader, member } = await convoyOfTwo((await addNode()).url);
  const lost = vi.spyOn(hub.io, "serverSideEmit").mockReturnValue(true);
  onTestFinished(() => lost.mockRestore());
  await leader.ask("sos", aCall());
  await eventually(() => expect(member.got).toHaveBeenCalledWith("sos", expect.objectContaining({ lat: 42.5 })));
});

test("a piece of trail that crosses nodes does not hide an SOS whose broadcast was lost", async () => {
  const { leader, member } = await convoyOfTwo((await addNode()).url);
  const trailId = randomUUID();
  const pieceAt = (from: number) => ({ trailId, from, points: [[from, from]] });
  const lay = async (from: number) => {
    await leader.ask("trail", pieceAt(from));
    await eventually(() => expect(member.got).toHaveBeenCalledWith("trail", pieceAt(from)));
  };
  for (const from of [0, 1]) await lay(from);
  const lost = vi.spyOn(hub.io, "serverSideEmit").mockReturnValue(true);
  await leader.ask("sos", aCall()).finally(() => lost.mockRestore());
  await lay(2);
  expect(member.got).toHaveBeenCalledWith("sos", expect.objectContaining({ lat: 42.5 }));
});

test("a trail takes each point once, however its pieces repeat, overlap or skip, and a new trail replaces it", async () => {
  const { leader, member } = await convoyOfTwo();
  const [trailId, nextId] = [randomUUID(), randomUUID()];
  const points = [1, 2, 3, 4, 5, 6].map((step) => [step, -step]);
  const lay = async (from: number, to: number, id = trailId) =>
    (await leader.ask("trail", { trailId: id, from, points: points.slice(from, to) })).reply.length;
  const stored = async () => (await member.ask("trail_piece", { from: 0 })).reply;
  expect(await lay(0, 2)).toBe(2);
  expect(await Promise.all([lay(2, 3), lay(2, 3)])).toEqual([3, 3]);
  expect([await lay(5, 6), await lay(1, 5)]).toEqual([3, 5]);
  expect(await stored()).toEqual({ trailId, from: 0, points: points.slice(0, 5) });
  expect(await lay(0, 1, nextId)).toBe(1);
  expect(await stored()).toEqual({ trailId: nextId, from: 0, points: points.slice(0, 1) });
});

test("positions cross nodes again after PostgreSQL has dropped every connection", async () => {
  const { leader, member } = await convoyOfTwo((await addNode()).url);
  await pool.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()",
  );
  const sending = setInterval(() => leader.socket.emit("position", [3, 3, null, Date.now()]), 500);
  onTestFinished(() => clearInterval(sending));
  const sightings = () =>
    member.got.mock.calls.flatMap(([event, frame]) => (event === "position" ? unpackFrame(frame).sightings : []));
  await eventually(() => expect(sightings()[0]).toMatchObject({ lat: 3 }));
});

test("a convoy's members and voice are erased a day after its end", async () => {
  const {
    owner,
    seat: { convoy },
    member,
  } = await convoyOfTwo();
  await member.ask("voice", aWord());
  await owner.http.delete(`/api/convoys/${convoy.id}`).expect(204);
  async function leftAfter(hours: number) {
    await pool.query("UPDATE convoys SET ended_at = $2 WHERE id = $1", [convoy.id, Date.now() - hours * 3_600_000]);
    await eraseEndedConvoys(pool);
    return (
      await pool.query(
        "SELECT FROM voice_messages WHERE convoy_id = $1 UNION ALL SELECT FROM convoy_members WHERE convoy_id = $1",
        [convoy.id],
      )
    ).rowCount;
  }
  expect([await leftAfter(23), await leftAfter(25)]).toEqual([3, 0]);
});
