import { fork } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { openSocket } from "@twotrack/mobile/device/native/socket";
import type { OpenSocket } from "@twotrack/mobile/device/types/socket";
import alea from "alea";
import { expect, inject, onTestFinished, test } from "vitest";
import { mumble } from "../../../../dev/standins/voice";
import { activeAlerts, eventually, heard, leaderOn, memberOf, rideOf } from "../../../support/riders";
import { testServer } from "../../../support/server";

const { url, databaseUrl } = await testServer();
const ROUNDS = 12;

test("on two nodes, with sockets cut at random and one node killed, everyone gets every SOS and message once", async () => {
  const doomed = fork(
    new URL("../../../support/killableNode.ts", import.meta.url),
    [JSON.stringify({ databaseUrl, maps: inject("island"), port: 0 })],
    {
      execArgv: ["--import", "tsx"],
    },
  );
  onTestFinished(() => void doomed.kill());
  const [doomedUrl] = await once(doomed, "message");
  const random = alea("convoy");
  const used = new Set<string>();
  let cuts = 0;
  let cutShare = 0;

  /** Like a load balancer in front of a bad line: whatever is on its way down when it breaks is lost. */
  function balanced(turn: number): OpenSocket {
    return (_serverUrl, token, handlers) => {
      const node = turn++ % 2 && !doomed.killed ? doomedUrl : url;
      const unlessCut = (deliver: () => void) => {
        if (random() >= cutShare) return deliver();
        cuts++;
        line.close();
        handlers.onClose();
      };
      const line = openSocket(node, token, {
        ...handlers,
        onEvent: (...news) => unlessCut(() => handlers.onEvent(...news)),
      });
      used.add(node);
      return {
        ...line,
        send: (event, payload, then) => line.send(event, payload, (reply) => unlessCut(() => then?.(reply))),
      };
    };
  }

  const riders = [await leaderOn(url, { socket: balanced(0) })];
  while (riders.length < 6) riders.push(await memberOf(riders[0], url, { socket: balanced(riders.length) }));
  const calls = new Map<string, unknown>();
  const messages = new Map<string, unknown>();
  cutShare = 0.1;
  for (let round = 0; round < ROUNDS; round++) {
    const [caller, speaker] = [riders[round % riders.length], riders[Math.floor(random() * riders.length)]];
    messages.set(await speaker.talk.send(rideOf(speaker).seat.key, mumble(2)), speaker);
    calls.set(await caller.sos.raise(rideOf(caller)), caller);
    if (round === ROUNDS / 2) setTimeout(() => doomed.kill("SIGKILL"), 10);
    await sleep(350);
  }
  cutShare = 0;

  const fromOthers = (sent: Map<string, unknown>, rider: unknown) =>
    [...sent.keys()].filter((id) => sent.get(id) !== rider);
  for (const rider of riders) await eventually(() => expect(rider.outbox.state.items).toEqual([]));
  for (const rider of riders)
    await eventually(() => {
      const inOrder = rideOf(riders[0]).radio.state.notes.map(({ id }) => id);
      expect([...inOrder].sort()).toEqual([...messages.keys()].sort());
      expect(rideOf(rider).radio.state.notes.map(({ id }) => id)).toEqual(inOrder);
      expect(heard(rider, "played")).toEqual(
        inOrder.filter((id) => messages.get(id) !== rider).map((id) => expect.stringContaining(id)),
      );
      expect(
        activeAlerts(rider)
          .map(({ id }) => id)
          .sort(),
      ).toEqual([...calls.keys()].sort());
      expect(heard(rider, "notified (alarm)")).toHaveLength(fromOthers(calls, rider).length);
    });
  expect([used.size, doomed.signalCode]).toEqual([2, "SIGKILL"]);
  expect(cuts).toBeGreaterThan(0);
});
