import {
  type VoiceQuery,
  voiceQuerySchema,
  type VoiceUpload,
  voiceUploadSchema,
} from "@twotrack/core/contract/convoySocket";
import { VOICE_MESSAGES_PER_MINUTE } from "@twotrack/core/convoy/limits";
import { voicePiece } from "@twotrack/core/convoy/voicePieces";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import { Refusal } from "../../middlewares/errors";
import type { Member } from "../../models/convoy/members";
import * as voice from "../../models/convoy/voice";
import type { LiveContext } from "../hub";
import { announceChange } from "./rooms";
import { seated } from "./seated";

const CACHED_MESSAGES = 200;

export function serveVoice({ hub, pool, voiceConverter }: LiveContext): void {
  const cached = loadOnce<string>(CACHED_MESSAGES);

  async function complete(sender: Member, upload: VoiceUpload): Promise<void> {
    if ((await voice.countVoiceSince(pool, sender, Date.now() - 60_000)) >= VOICE_MESSAGES_PER_MINUTE)
      throw new Refusal(429, "convoy.tooMuchTalk");
    const recording = Buffer.from(await voice.joinedVoicePieces(pool, sender, upload.id), "base64");
    const opus = await voiceConverter(recording, "opus");
    if (opus) await voice.storeVoiceMessage(pool, sender, upload, opus.toString("base64"));
    // The same last piece, sent over an earlier socket, may have used the pieces up just now.
    else if (!(await voice.voiceAudio(pool, sender.convoyId, upload.id))) throw new Refusal(422, "convoy.notAudio");
    announceChange(hub, sender.convoyId);
  }

  async function audioFor(convoyId: string, { id, format }: VoiceQuery): Promise<string> {
    const opus = await voice.voiceAudio(pool, convoyId, id);
    const audio =
      opus && format !== "opus"
        ? (await voiceConverter(Buffer.from(opus, "base64"), format))?.toString("base64")
        : opus;
    if (!audio) throw new Refusal(404, "common.notFound");
    return audio;
  }

  hub.on("voice", { schema: voiceUploadSchema, perMinute: 300 }, async (_client, upload) => {
    const sender = await seated(pool, upload);
    if (await voice.voiceAudio(pool, sender.convoyId, upload.id)) return { next: upload.count };
    const stored = await voice.storeVoicePiece(pool, sender, upload);
    let next = 0;
    while (stored.has(next)) next++;
    if (next >= upload.count) await complete(sender, upload);
    return { next };
  });

  hub.on("voice_piece", { schema: voiceQuerySchema, perMinute: 600 }, async (_client, query) => {
    const { convoyId } = await seated(pool, query);
    return voicePiece(
      await cached(`${convoyId}/${query.id}/${query.format}`, () => audioFor(convoyId, query)),
      query.index,
    );
  });
}
