import { randomUUID } from "node:crypto";
import { slipKeyOf } from "@twotrack/core/scoring/slip";
import { expect, test } from "vitest";
import { START_T } from "../../support/drives";
import { eventWith, passed, registrationFor } from "../../support/events";
import { importOnHermes } from "../../support/hermes";

test("a time slip is made and read with what a phone has, under the server's key", async () => {
  const { slipFrames, withFrame, readSlip } = await importOnHermes(
    new URL("../../../core/scoring/slip.ts", import.meta.url),
  );
  const [event, secret] = [eventWith(), randomUUID()];
  const entry = { id: randomUUID(), number: 1, ...registrationFor(event, { driverName: "Geländekönige 🚙" }) };
  const slip = { entry, scores: [passed(event.checkpoints[0], START_T)], finishedAt: START_T };
  const [frame] = slipFrames(event, slip, slipKeyOf(secret, entry.id));
  expect(readSlip(event, withFrame(null, frame), secret)).toEqual(slip);
});
