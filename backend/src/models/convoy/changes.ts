import type { SosAlert, VoiceNote } from "@twotrack/core/contract/convoy";
import type { RosterChange, TrailHead } from "@twotrack/core/contract/convoySocket";
import { LISTED_VOICE_MESSAGES } from "@twotrack/core/convoy/limits";
import type { Pool } from "pg";
import { prepared } from "../../config/database";
import { CONVOY_JSON } from "./shapes";

export interface Changes {
  revision: number;
  roster: RosterChange;
  alerts: SosAlert[];
  voice: VoiceNote[];
  trail: TrailHead;
}

/** With no revision for the alerts, the active ones are given. */
export interface Since {
  roster: number;
  voice: number;
  alerts?: number;
}

/** One statement, so that all of it is as of one moment. Nothing when the convoy has been erased. */
export async function changesSince(pool: Pool, convoyId: string, since: Since): Promise<Changes | undefined> {
  const { rows } = await pool.query<Changes>(
    prepared(`SELECT c.revision,
      json_build_object('trailId', c.trail_id, 'length', c.trail_length) AS trail,
      (SELECT json_build_object(
          'revision', c.roster_revision,
          'convoy', ${CONVOY_JSON},
          'slots', coalesce(json_agg(m.slot), '[]'),
          'members', coalesce(json_agg(json_build_object(
              'convoyId', c.id, 'memberId', m.id, 'slot', m.slot, 'nickname', m.nickname, 'vehicleLabel', m.vehicle_label,
              'lastLat', p.lat, 'lastLon', p.lon, 'lastHeading', p.heading, 'lastSeen', p.seen_at,
              'role', CASE WHEN m.id = c.leader_id THEN 'leader' ELSE 'member' END
            )) FILTER (WHERE m.revision > $2), '[]'))
        FROM convoy_members m LEFT JOIN convoy_positions p ON p.member_id = m.id
        WHERE m.convoy_id = c.id AND m.status = 'present') AS roster,
      (SELECT coalesce(json_agg(note ORDER BY note.revision), '[]') FROM (
          SELECT v.id, c.id AS "convoyId", m.id AS "senderId", m.nickname AS "senderName",
            v.duration_s AS "durationS", v.sent_at AS "sentAt", v.revision
          FROM voice_messages v JOIN convoy_members m ON m.id = v.sender_id
          WHERE v.convoy_id = c.id AND v.revision > $3 ORDER BY v.revision DESC LIMIT $5) note) AS voice,
      (SELECT coalesce(json_agg(alert ORDER BY alert.revision), '[]') FROM (
          SELECT a.id, c.id AS "convoyId", m.id AS "senderId", m.nickname AS "senderName", a.lat, a.lon,
            a.position_age_s AS "positionAgeS", a.sent_at AS "sentAt", a.status, cardinality(a.seen_by) AS "seenBy", a.revision
          FROM sos_alerts a JOIN convoy_members m ON m.id = a.sender_id
          WHERE a.convoy_id = c.id AND coalesce(a.revision > $4, a.status = 'active')) alert) AS alerts
    FROM convoys c WHERE c.id = $1`),
    [convoyId, since.roster, since.voice, since.alerts, LISTED_VOICE_MESSAGES],
  );
  return rows[0];
}

export async function latestRevisions(pool: Pool, convoyIds: string[]): Promise<Map<string, number>> {
  const { rows } = await pool.query<{ id: string; revision: number }>(
    "SELECT id, revision FROM convoys WHERE id = ANY($1)",
    [convoyIds],
  );
  return new Map(rows.map(({ id, revision }) => [id, revision]));
}
