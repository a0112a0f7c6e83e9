import type { VoiceUpload } from "@twotrack/core/contract/convoySocket";
import type { Pool } from "pg";
import type { Member } from "./members";
import { NEXT_REVISION } from "./shapes";

export async function voiceAudio(pool: Pool, convoyId: string, id: string): Promise<string | undefined> {
  const { rows } = await pool.query<{ audio: string }>(
    "SELECT audio FROM voice_messages WHERE convoy_id = $1 AND id = $2",
    [convoyId, id],
  );
  return rows[0]?.audio;
}

export async function countVoiceSince(pool: Pool, sender: Member, instant: number): Promise<number> {
  const { rows } = await pool.query("SELECT FROM voice_messages WHERE sender_id = $1 AND stored_at > $2", [
    sender.id,
    instant,
  ]);
  return rows.length;
}

/** Returns the numbers of the pieces now stored. A member has one message under way: any other's pieces go. */
export async function storeVoicePiece(
  pool: Pool,
  sender: Member,
  { id, index, audio }: VoiceUpload,
): Promise<Set<number>> {
  const { rows } = await pool.query<{ number: number }>(
    `WITH abandoned AS (DELETE FROM voice_pieces WHERE sender_id = $1 AND message_id <> $2),
      added AS (INSERT INTO voice_pieces VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING)
    SELECT number FROM voice_pieces WHERE sender_id = $1 AND message_id = $2`,
    [sender.id, id, index, audio],
  );
  return new Set([index, ...rows.map(({ number }) => number)]);
}

export async function joinedVoicePieces(pool: Pool, sender: Member, id: string): Promise<string> {
  const { rows } = await pool.query<{ audio: string }>(
    "SELECT audio FROM voice_pieces WHERE sender_id = $1 AND message_id = $2 ORDER BY number",
    [sender.id, id],
  );
  return rows.map(({ audio }) => audio).join("");
}

export async function storeVoiceMessage(pool: Pool, sender: Member, upload: VoiceUpload, opus: string): Promise<void> {
  const now = Date.now();
  await pool.query(
    `WITH ${NEXT_REVISION}, used AS (DELETE FROM voice_pieces WHERE sender_id = $3 AND message_id = $2)
    INSERT INTO voice_messages (convoy_id, id, sender_id, duration_s, audio, sent_at, stored_at, revision)
      SELECT $1, $2, $3, $4, $5, greatest($6::bigint, 0), $7, revision FROM next
    ON CONFLICT DO NOTHING`,
    [sender.convoyId, upload.id, sender.id, upload.durationS, opus, now - upload.waitedS * 1000, now],
  );
}
