import { createSpeaker } from "@twotrack/mobile/device/native/speaker";
import { microphone, voicePlayer } from "@twotrack/mobile/device/native/voice";
import { File } from "expo-file-system";
import { heard, players, recorders, recordingPermission, session, speech } from "../modules/audio";
import { ON_IOS } from "../modules/registry";
import { contract, permittedContract } from "../support/contract";
import { eventually } from "../support/waiting";

beforeEach(() => {
  heard.length = 0;
  recordingPermission.status = "granted";
});

permittedContract("microphone", () => microphone, recordingPermission);

contract(
  "Sound",
  {
    standIn: ({ device, log, clock }) => ({
      ...device,
      heard: () => log.current().map((line) => line.replace(/^\w+: (.*\/)?/, "")),
      talk: (ms: number) => clock.move(ms),
    }),
    adapter: () => ({
      speaker: createSpeaker(),
      microphone,
      voicePlayer,
      heard: () => heard.map((name) => name.replace(".wav", "")),
      talk: (ms: number) => recorders.at(-1)!.hear(ms),
    }),
  },
  (fresh) => {
    test("the speaker says sentences in turn, and plays a sound a second time", async () => {
      const { speaker, heard } = fresh();
      await speaker.play("warning");
      speaker.say("Off track", "en");
      speaker.say("Turn left", "en");
      await eventually(() => expect([heard().length, session.musicDucked]).toEqual([3, false]));
      await speaker.play("warning");
      expect(heard()).toEqual(["warning", "Off track", "Turn left", "warning"]);
    });

    test("the microphone gives a file and its length", async () => {
      const { microphone, talk } = fresh();
      const finish = await microphone.record();
      talk(4000);
      const { bytes, durationS } = await finish();
      expect(bytes.length).toBeGreaterThan(1000);
      expect(durationS).toBeCloseTo(4, -0.5);
    });

    test("the voice player says when a message is over", async () => {
      const { voicePlayer, heard } = fresh();
      const onEnded = jest.fn();
      const stop = voicePlayer.play("convoy/1/note.ogg", onEnded);
      expect(onEnded).not.toHaveBeenCalled();
      await eventually(() => expect(onEnded).toHaveBeenCalledTimes(1));
      stop();
      expect(heard()).toEqual(["note.ogg"]);
    });
  },
);

test("music is down while the app speaks, and comes back up at the end or on a hush", async () => {
  const speaker = createSpeaker();
  for (const end of [() => undefined, speaker.hush]) {
    speaker.say("Links abbiegen", "de");
    speaker.say("Furt voraus", "de");
    expect(session.musicDucked).toBe(true);
    end();
    await eventually(() => expect(session.musicDucked).toBe(false));
  }
  expect(speech.speak.mock.lastCall![2].language).toBe("de");
});

test("a recording is mono AAC, and leaves behind no file, no player and the mode for a locked phone", async () => {
  const before = players.size;
  const finish = await microphone.record();
  expect(session.musicDucked).toBe(true);
  await finish();
  const { options, uri } = recorders.at(-1)!;
  expect(options).toMatchObject({
    numberOfChannels: 1,
    ...(ON_IOS ? { outputFormat: "aac " } : { audioEncoder: "aac" }),
  });
  expect([new File(uri).exists, players.size, session.musicDucked]).toEqual([false, before, false]);
  expect(session.mode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: true });
});

test("a recording that can't begin gives the music back", async () => {
  recordingPermission.status = "denied";
  await expect(microphone.record()).rejects.toThrow("permission");
  expect([session.musicDucked, Boolean(session.mode.allowsRecording)]).toEqual([false, false]);
});

test("an iPhone is never sent Ogg", () => {
  expect(voicePlayer.format).toBe(ON_IOS ? "aac" : "opus");
});
