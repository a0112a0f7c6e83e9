import { EventEmitter } from "node:events";
import { type Acknowledgement, MAX_SOCKET_MESSAGE_BYTES, type SocketRefusal } from "@twotrack/core/contract/realtime";
import { getOrMake } from "@twotrack/core/work/collections";
import { RateLimiter } from "limiter";
import QuickLRU from "quick-lru";
import { type DefaultEventsMap, Server, type Socket } from "socket.io";
import type { z } from "zod";
import type { Context } from "../context";
import { Refusal, refusalOf } from "../middlewares/errors";
import { linkNodes, type NodeLink } from "./adapter";

interface Identity {
  userId: string;
}

export type Client = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Identity>;

/** What controllers take when they also talk to sockets. */
export type LiveContext = Context & { hub: Hub };

export interface EventRules<Payload> {
  schema: z.ZodType<Payload>;
  /** For each user on each node. */
  perMinute: number;
}

const REMEMBERED_USERS = 50_000;
const CHECK_TOKENS_EVERY_MS = 5 * 60_000;

/** This node's Socket.IO server. Features add their events with `on`, and broadcast through `io`. */
export class Hub {
  readonly io: Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Identity>;
  private readonly link: NodeLink;
  private readonly toSelf = new EventEmitter();
  private readonly stops: (() => void)[] = [];

  constructor(
    private readonly context: Pick<Context, "pool" | "logger">,
    private readonly identify: (token: string) => Promise<{ id: string }>,
  ) {
    this.link = linkNodes(context);
    this.io = new Server({
      adapter: this.link.adapter,
      transports: ["websocket"],
      serveClient: false,
      maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
    });
    // Each kind of event adds a listener.
    this.io.sockets.setMaxListeners(0);
    this.io.use((client, next) => {
      const { token } = client.handshake.auth;
      identify(typeof token === "string" ? token : "").then(
        ({ id }) => {
          client.data.userId = id;
          next();
        },
        (error) => next(Object.assign(new Error("Refused"), { data: this.refusalOf(error) })),
      );
    });
    this.every(CHECK_TOKENS_EVERY_MS, () => this.dropRevoked());
  }

  /** A socket shows its token only on connecting, so without this it would outlive a sign-out. */
  async dropRevoked(): Promise<void> {
    for (const client of [...this.io.sockets.sockets.values()]) {
      await this.identify(client.handshake.auth.token as string).catch((error: unknown) => {
        if (!(error instanceof Refusal && error.status === 401)) throw error;
        client.disconnect(true);
      });
    }
  }

  /** What the handler returns, or the `Refusal` that it throws, goes back as the acknowledgement. */
  on<Payload>(
    event: string,
    { schema, perMinute }: EventRules<Payload>,
    handle: (client: Client, payload: Payload) => unknown,
  ): void {
    const limiters = new QuickLRU<string, RateLimiter>({ maxSize: REMEMBERED_USERS });
    const newLimiter = (): RateLimiter => new RateLimiter({ tokensPerInterval: perMinute, interval: "minute" });
    const answer = async (client: Client, sent: unknown): Promise<Acknowledgement> => {
      try {
        const payload = schema.safeParse(sent);
        if (!payload.success) throw new Refusal(400, "common.badRequest");
        if (!getOrMake(limiters, client.data.userId, newLimiter).tryRemoveTokens(1))
          throw new Refusal(429, "account.tooManyRequests");
        return { reply: await handle(client, payload.data) };
      } catch (error) {
        return { refusal: this.refusalOf(error) };
      }
    };
    this.io.on("connection", (client) =>
      client.on(event, async (sent: unknown, acknowledge: unknown) => {
        const acknowledgement = await answer(client, sent);
        if (typeof acknowledge === "function") acknowledge(acknowledgement);
      }),
    );
  }

  /** Reaches this node at once. The others may never hear it. */
  tellNodes(event: string, payload: string): void {
    this.toSelf.emit(event, payload);
    this.io.serverSideEmit(event, payload);
  }

  hearNodes(event: string, listener: (payload: string) => void): void {
    this.toSelf.on(event, listener);
    this.io.on(event, listener);
  }

  /** Repeats a task until the server stops. A turn is skipped while the last is still running. */
  every(ms: number, task: () => unknown): void {
    let running = false;
    const turn = async (): Promise<void> => {
      if (running) return;
      running = true;
      await Promise.resolve()
        .then(task)
        .catch(({ message }: Error) => this.context.logger.warn(`A repeated task failed: ${message}`));
      running = false;
    };
    const timer = setInterval(turn, ms);
    this.stops.push(() => clearInterval(timer));
  }

  /** Also closes the HTTP server that it is attached to, and waits for that. */
  async close(): Promise<void> {
    for (const stop of this.stops) stop();
    await this.io.close();
    this.link.release();
  }

  private refusalOf(error: unknown): SocketRefusal {
    const { status, code, params } = refusalOf(this.context, error as Error);
    return { status, code, params };
  }
}
