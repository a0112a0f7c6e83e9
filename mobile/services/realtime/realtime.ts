import { acknowledgementSchema, type SocketRefusal, socketRefusalSchema } from "@twotrack/core/contract/realtime";
import { getOrMake } from "@twotrack/core/work/collections";
import { AxiosError, type AxiosResponse } from "axios";
import type { z } from "zod";
import type { SocketLine } from "../../device/types/socket";
import type { Stop } from "../../device/types/system";
import type { AccountServices } from "../account";
import { backoffMs } from "../account/errand";
import type { BaseServices } from "../base";
import { ApiError, isPassing } from "../base/api";
import { Observable } from "../base/observable";

type CatchUp = () => Promise<unknown>;

const LONGEST_RETRY_MS = 15_000;
const PATIENCE_MS = 15_000;

/** The same error as for an HTTP call, so that the outbox treats both alike. */
function errorFor(refusal?: SocketRefusal): ApiError {
  const response = refusal && ({ status: refusal.status, data: refusal } as AxiosResponse);
  return new ApiError(new AxiosError("Socket request failed", undefined, undefined, undefined, response));
}

/** The one socket that all features share. It is open while any of them holds it. */
export class Realtime extends Observable<{ connected: boolean }> {
  private readonly holds = new Set<{ catchUp?: CatchUp }>();
  private readonly listeners = new Map<string, Set<(payload: unknown) => void>>();
  private readonly requests = new Set<{ send(): void; fail(error: ApiError): void }>();
  private attempt: { line?: SocketLine } | null = null;
  private failures = 0;
  private stopTimer?: Stop;

  constructor(private readonly base: BaseServices & Pick<AccountServices, "account">) {
    super({ connected: false });
    base.connection.store.subscribe(() => this.restart());
    base.account.store.subscribe(({ token }, before) => {
      if (token !== before.token && this.attempt?.line) this.restart();
    });
  }

  /** `catchUp` runs on every connection: rooms are joined there. If it meets trouble, the socket starts over. */
  hold(catchUp?: CatchUp): Stop {
    const hold = { catchUp };
    this.holds.add(hold);
    if (this.state.connected) void this.catchUp([hold]);
    else if (this.holds.size === 1) void this.connect();
    return () => {
      if (this.holds.delete(hold) && this.holds.size === 0) this.drop();
    };
  }

  /** A payload that does not fit the schema is ignored. */
  on<Payload>(event: string, schema: z.ZodType<Payload>, listener: (payload: Payload) => unknown): Stop {
    const listeners = getOrMake(this.listeners, event, () => new Set());
    const checked = (sent: unknown): void => {
      const payload = schema.safeParse(sent);
      if (payload.success) Promise.resolve(payload.data).then(listener).catch(this.base.faults.report);
    };
    listeners.add(checked);
    return () => listeners.delete(checked);
  }

  /** For what may be lost: nothing is sent without a connection, and nothing comes back. */
  emit(event: string, payload: unknown): void {
    if (this.state.connected) this.attempt?.line?.send(event, payload);
  }

  /** Connects at once if need be, and waits for the acknowledgement. Throws an `ApiError`, like `api.call`. */
  async request<Reply>(event: string, payload: unknown, schema: z.ZodType<Reply>): Promise<Reply> {
    const release = this.hold();
    try {
      const { refusal, reply } = acknowledgementSchema.parse(await this.exchange(event, payload));
      if (refusal) throw errorFor(refusal);
      return schema.parse(reply);
    } catch (error) {
      throw error instanceof ApiError ? error : new ApiError(error);
    } finally {
      release();
    }
  }

  /** Starts over without delay: on another network, or as another user. */
  restart(): void {
    this.failures = 0;
    this.drop();
    if (this.holds.size > 0) void this.connect();
  }

  private exchange(event: string, payload: unknown): Promise<unknown> {
    // A line that answers nothing is dead, whatever the system believes.
    const stopWaiting = this.base.schedule.after(PATIENCE_MS, () => this.drop());
    return new Promise((resolve, fail) => {
      const send = (): void =>
        this.attempt?.line?.send(event, payload, (acknowledgement) => {
          this.requests.delete(request);
          resolve(acknowledgement);
        });
      const request = { send, fail };
      this.requests.add(request);
      if (this.state.connected) send();
      else void this.connect();
    }).finally(stopWaiting);
  }

  private async connect(): Promise<void> {
    if (this.attempt) return;
    const { device, schedule, account } = this.base;
    const attempt: { line?: SocketLine } = (this.attempt = {});
    this.stopTimer?.();
    this.stopTimer = schedule.after(PATIENCE_MS, () => this.drop());
    const session = await account.anyIdentity().catch(() => null);
    if (this.attempt !== attempt) return;
    if (!session) return this.drop();
    attempt.line = device.socket(device.serverUrl, session.token, {
      onOpen: () => void this.open(),
      onEvent: (event, payload) => this.listeners.get(event)?.forEach((listener) => listener(payload)),
      onClose: (told) => {
        const refusal = socketRefusalSchema.safeParse(told).data;
        this.drop(refusal);
        if (refusal?.status === 401) account.tokenRefused(session.token).catch(() => undefined);
      },
    });
  }

  private async open(): Promise<void> {
    const [holds, waiting] = [[...this.holds], [...this.requests]];
    this.stopTimer?.();
    for (const { send } of waiting) send();
    this.set({ connected: true });
    if (await this.catchUp(holds)) this.failures = 0;
  }

  private async catchUp(holds: { catchUp?: CatchUp }[]): Promise<boolean> {
    const { attempt } = this;
    try {
      await Promise.all(holds.map(({ catchUp }) => catchUp?.()));
      return true;
    } catch (error) {
      if (!isPassing(error)) this.base.faults.report(error);
      else if (this.attempt === attempt) this.drop();
      return false;
    }
  }

  private drop(refusal?: SocketRefusal): void {
    this.stopTimer?.();
    this.attempt?.line?.close();
    this.attempt = null;
    if (this.state.connected) this.set({ connected: false });
    for (const { fail } of this.requests) fail(errorFor(refusal));
    this.requests.clear();
    if (this.holds.size === 0 || this.attempt) return;
    this.stopTimer = this.base.schedule.after(backoffMs(++this.failures, LONGEST_RETRY_MS), () => this.connect());
  }
}
