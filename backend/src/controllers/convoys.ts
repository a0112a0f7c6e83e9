import type { Convoy, Join, NewConvoy } from "@twotrack/core/contract/convoy";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import type { RequestHandler } from "express";
import type { PoolClient } from "pg";
import type { BodyHandler } from "../middlewares/body";
import { Refusal } from "../middlewares/errors";
import { userOf } from "../middlewares/identity";
import { packJson, sendPacked } from "../middlewares/packedJson";
import { idFrom } from "../middlewares/params";
import { routeJsonOf, routeStampFor, setEmergencyNumber, setInviteCode, setRoute } from "../models/convoy/convoys";
import { seatsOf } from "../models/convoy/members";
import * as leading from "../services/convoy/leading";
import { joinConvoy } from "../services/convoy/membership";
import { announceChange } from "../socket/convoy/rooms";
import type { LiveContext } from "../socket/hub";
import { offLoop } from "../work/offLoop";

const REMEMBERED_ROUTES = 10;

export function listSeats({ pool }: LiveContext): RequestHandler {
  return async (_request, response) => void response.json(await seatsOf(pool, userOf(response).id));
}

export function create({ pool }: LiveContext): BodyHandler<NewConvoy> {
  return async ({ body }, response) => void response.json(await leading.foundConvoy(pool, userOf(response).id, body));
}

export function join({ pool, hub }: LiveContext): BodyHandler<Join> {
  return async ({ body }, response) => {
    const seat = await joinConvoy(pool, userOf(response).id, body);
    announceChange(hub, seat.convoy.id);
    response.json(seat);
  };
}

/** Every member asks at once when a route is attached, so it is read and compressed once. */
export function showRoute({ pool }: LiveContext): BodyHandler<void> {
  const packed = loadOnce<Buffer>(REMEMBERED_ROUTES);
  return async ({ params }, response) => {
    const id = idFrom(params.id);
    const stamp = await routeStampFor(pool, id, userOf(response).id);
    if (!stamp) throw new Refusal(404, "common.notFound");
    await sendPacked(response, await packed(stamp, () => routeJsonOf(pool, id).then(packJson)));
  };
}

/** `read` runs before the convoy is locked, since an SOS waits for that lock. */
function byLeader<Body>(
  change: (client: PoolClient, convoyId: string, body: Body, params: Record<string, string>) => Promise<void>,
  read?: (bytes: Buffer) => Promise<Body>,
): (context: LiveContext) => RequestHandler<Record<string, string>> {
  return ({ pool, hub }) =>
    async ({ params, body: sent }, response) => {
      const convoyId = idFrom(params.id);
      const body = read ? await read(sent) : sent;
      await leading.asLeader(pool, convoyId, userOf(response).id, (client) => change(client, convoyId, body, params));
      announceChange(hub, convoyId);
      response.sendStatus(204);
    };
}

export const end = byLeader(leading.endConvoy);
export const attachRoute = byLeader(setRoute, (body: Buffer) => offLoop(body.length, "readConvoyRoute", body));
export const renewInvite = byLeader((client, id) => setInviteCode(client, id, leading.newInviteCode()));
export const removeMember = byLeader((client, id, _body, { memberId }) => leading.removeMember(client, id, memberId));
export const handOver = byLeader<{ memberId: string }>((client, id, { memberId }) =>
  leading.handOver(client, id, memberId),
);
export const changeEmergencyNumber = byLeader<Pick<Convoy, "emergencyNumber">>((client, id, { emergencyNumber }) =>
  setEmergencyNumber(client, id, emergencyNumber),
);
