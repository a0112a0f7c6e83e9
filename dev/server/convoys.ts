import { spawnSync } from "node:child_process";
import type { Context } from "@twotrack/backend/context";
import type { PushGateway, PushToken } from "@twotrack/backend/services/convoy/pushGateway";
import { ffmpegConverter, type VoiceConverter } from "@twotrack/backend/services/convoy/voiceConverter";
import type { Hub } from "@twotrack/backend/socket/hub";

/** A browser records Opus itself, and plays what it recorded. */
const passThrough: VoiceConverter = async (recording) => recording;

/** Delivers through the socket. `dev/standins/push.ts` is the phone's half. */
function socketPushGateway(hub: () => Hub): PushGateway {
  const byMember = new Map<string, PushToken>();
  return {
    register: async (token) => void byMember.set(token.memberId, token),
    async send(convoyId, { memberIds, sos }) {
      const tokens = memberIds.flatMap((memberId) => byMember.get(memberId)?.value ?? []);
      hub().io.to(`convoy:${convoyId}`).emit("push", { tokens, sos });
    },
  };
}

export function convoyStandIns(hub: () => Hub): Pick<Context, "voiceConverter" | "pushGateway"> {
  const hasFfmpeg = !spawnSync("ffmpeg", ["-version"]).error;
  return { voiceConverter: hasFfmpeg ? ffmpegConverter() : passThrough, pushGateway: socketPushGateway(hub) };
}
