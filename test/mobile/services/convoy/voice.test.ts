import { expect, test, vi } from "vitest";
import { mumble } from "../../../../dev/standins/voice";
import { lacks } from "../../../support/programs";
import { eventually, heard, leaderOn, memberOf, rideOf, type Rider } from "../../../support/riders";
import { testServer } from "../../../support/server";

const { url } = await testServer();

test("messages play by themselves, one after another, and can be replayed with no signal", async () => {
  const leader = await leaderOn(url);
  const play = vi.fn((_path: string, _onEnded: () => void) => () => undefined);
  const member = await memberOf(leader, url, { voicePlayer: { format: "aac", play } });
  const { radio } = rideOf(member);
  const { key } = rideOf(leader).seat;
  await leader.talk.press(key);
  leader.phone.clock.move(20_500);
  await eventually(() => expect(radio.state.playing).toMatchObject({ senderName: "Lead", durationS: 20 }));
  await leader.talk.send(key, mumble(9));
  await eventually(() => expect(radio.state.notes).toHaveLength(2));
  expect(play).toHaveBeenCalledTimes(1);
  play.mock.lastCall[1]();
  await eventually(() => expect(radio.state.playing).toMatchObject({ durationS: 9 }));
  play.mock.lastCall[1]();

  member.phone.signal.set(false);
  radio.replay(radio.state.notes[0]);
  await eventually(() => expect(play.mock.calls[2][0]).toBe(play.mock.calls[0][0]));
  expect(heard(leader, "played")).toEqual([]);
});

test("a message that waited over two minutes for a signal is listed, not played", async () => {
  const listener = await leaderOn(url);
  const offline = await memberOf(listener);
  const { key } = rideOf(offline).seat;
  offline.phone.signal.set(false);
  const stale = await offline.talk.send(key, mumble(1));
  offline.phone.clock.move(130_000);
  const speaker = await offline.relaunch();
  const fresh = await speaker.talk.send(key, mumble(1));
  speaker.phone.signal.set(true);
  await eventually(() => expect(heard(listener, "played")).toEqual([expect.stringContaining(fresh)]));
  expect(rideOf(listener).radio.state.notes).toMatchObject([{ id: stale }, { id: fresh }]);
});

test("nothing is sent for a mere tap, or with the microphone refused", async () => {
  const leader = await leaderOn(url, { voiceRecorder: async () => async () => mumble(0.1) });
  const { key } = rideOf(leader).seat;
  await leader.talk.press(key);
  await expect(leader.talk.release()).rejects.toThrow("convoy.holdToTalk");
  leader.phone.microphone.allowed.set("refused");
  await expect(leader.talk.press(key)).rejects.toThrow("convoy.microphoneRefused");
  expect(leader.outbox.state.items).toEqual([]);
});

test.skipIf(lacks("ffmpeg"))("a broken recording is shown as refused, and blocks no other", async () => {
  const leader = await leaderOn(url);
  const { seat, radio } = rideOf(leader);
  await leader.talk.send(seat.key, { bytes: new Uint8Array(9000), durationS: 2 });
  const id = await leader.talk.send(seat.key, mumble(1));
  await eventually(() => expect(radio.state.notes).toMatchObject([{ id }]));
  expect(leader.outbox.state.items[0].refused.code).toBe("convoy.notAudio");
});

test("a message whose file was cut short is replayed whole", async () => {
  const leader = await leaderOn(url);
  const [lucky, unlucky] = [await memberOf(leader), await memberOf(leader)];
  const { files } = unlucky.phone.disk;
  const { write } = files;
  const breakOff = vi.spyOn(files, "write").mockImplementation(async (path, bytes) => {
    if (!path.startsWith("convoy/")) return write(path, bytes);
    breakOff.mockRestore();
    await write(path, bytes.subarray(0, 10));
    throw new Error("No space left on device");
  });
  await leader.talk.send(rideOf(leader).seat.key, mumble(1));
  await eventually(() => expect(unlucky.faults.state.latest).not.toBeNull());
  const { radio } = rideOf(unlucky);
  radio.replay(radio.state.notes[0]);
  const played = (rider: Rider) => rider.device.files.read(heard(rider, "played")[0].replace("played: ", ""));
  await eventually(async () => expect(await played(unlucky)).toEqual(await played(lucky)));
});
