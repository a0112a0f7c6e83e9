import type { Convoy, ConvoyRoute, Join, NewConvoy } from "@twotrack/core/contract/convoy";
import type { RequestHandler } from "express";
import type { PoolClient } from "pg";
import { z } from "zod";
import type { BodyHandler } from "../middlewares/body";
import { Refusal } from "../middlewares/errors";
import { userOf } from "../middlewares/identity";
import { routeForMember, setEmergencyNumber, setInviteCode, setRoute } from "../models/convoy/convoys";
import { seatsOf } from "../models/convoy/members";
import * as leading from "../services/convoy/leading";
import { joinConvoy } from "../services/convoy/membership";
import { announceChange } from "../socket/convoy/rooms";
import type { LiveContext } from "../socket/hub";

function convoyIdIn(params: Record<string, string>): string {
  if (!z.uuid().safeParse(params.id).success) throw new Refusal(404, "common.notFound");
  return params.id.toLowerCase();
}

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

export function showRoute({ pool }: LiveContext): BodyHandler<void> {
  return async ({ params }, response) => {
    const route = await routeForMember(pool, convoyIdIn(params), userOf(response).id);
    if (!route) throw new Refusal(404, "common.notFound");
    response.json(route);
  };
}

function byLeader<Body>(
  change: (client: PoolClient, convoyId: string, body: Body, params: Record<string, string>) => Promise<void>,
): (context: LiveContext) => BodyHandler<Body> {
  return ({ pool, hub }) =>
    async ({ params, body }, response) => {
      const convoyId = convoyIdIn(params);
      await leading.asLeader(pool, convoyId, userOf(response).id, (client) => change(client, convoyId, body, params));
      announceChange(hub, convoyId);
      response.sendStatus(204);
    };
}

export const end = byLeader(leading.endConvoy);
export const attachRoute = byLeader<ConvoyRoute>(setRoute);
export const renewInvite = byLeader((client, id) => setInviteCode(client, id, leading.newInviteCode()));
export const removeMember = byLeader((client, id, _body, { memberId }) => leading.removeMember(client, id, memberId));
export const handOver = byLeader<{ memberId: string }>((client, id, { memberId }) =>
  leading.handOver(client, id, memberId),
);
export const changeEmergencyNumber = byLeader<Pick<Convoy, "emergencyNumber">>((client, id, { emergencyNumber }) =>
  setEmergencyNumber(client, id, emergencyNumber),
);
