// SQL that the convoy's queries share. Each builds the JSON of the contract, with `c` the convoy and `m` a member.

export const CONVOY_JSON = `json_build_object(
  'id', c.id, 'name', c.name, 'leaderId', c.leader_id, 'inviteCode', c.invite_code, 'createdAt', c.created_at,
  'active', c.ended_at IS NULL, 'emergencyNumber', c.emergency_number,
  'route', CASE WHEN c.route_name IS NOT NULL THEN json_build_object('name', c.route_name, 'revision', c.route_revision) END)`;

export const SEAT_JSON = `json_build_object('key', m.seat_key, 'memberId', m.id, 'convoy', ${CONVOY_JSON})`;

/** Takes the next revision of convoy `$1`. The row stays locked until the commit, so revisions appear in order. */
export const NEXT_REVISION = `next AS (UPDATE convoys SET revision = revision + 1 WHERE id = $1 RETURNING revision)`;

export const ROSTER_CHANGED = `revision = revision + 1, roster_revision = revision + 1`;
