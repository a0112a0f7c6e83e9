import { AppError, problemSchema } from "@twotrack/core/contract/error";
import { checkPaced } from "@twotrack/core/work/pacedCheck";
import { readJson } from "@twotrack/core/work/pacedJson";
import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  type AxiosResponseTransformer,
  create,
  isAxiosError,
  isCancel,
  mergeConfig,
} from "axios";
import axiosRetry, { exponentialDelay } from "axios-retry";
import { strToU8 } from "fflate";
import { z } from "zod";
import type { Device } from "../../device/device";
import { paceOn } from "./pacing";

const TIMEOUT_MS = 15_000;
/** For a call that may carry megabytes over a weak signal. */
export const TRANSFER_TIMEOUT_MS = 120_000;
const IDEMPOTENT_METHODS = ["get", "head", "put", "delete"];
const NOT_YOURS_STATUSES = [401, 403, 404];
const PASSING_STATUSES = [401, 408, 429];
const PASSING_CODES = [
  "common.unreachable",
  "common.serverTrouble",
  "common.cancelled",
  "account.sessionEnded",
  "account.tooManyRequests",
];

/** The schema of a 204. */
export const NO_CONTENT = z.literal("");

export class ApiError extends AppError {
  /** Null when no reply came. */
  readonly status: number | null;

  constructor(cause: unknown) {
    const reply = isAxiosError(cause) ? cause.response : undefined;
    const told = problemSchema.safeParse(reply?.data).data;
    const untold = isCancel(cause) ? "common.cancelled" : reply ? "common.serverTrouble" : "common.unreachable";
    super(told?.code ?? untold, told?.params, { cause });
    this.status = reply?.status ?? null;
  }
}

/** Whether the same call may work later. A refusal that is not in the server's own words never counts as final. */
export function isPassing(error: unknown): boolean {
  if (!(error instanceof AppError)) return true;
  const status = "status" in error ? Number(error.status) : 0;
  return status >= 500 || PASSING_STATUSES.includes(status) || PASSING_CODES.includes(error.code);
}

/** For a request that carries just this token, and handles a 401 itself. */
export function bearing(token: string | null): AxiosRequestConfig {
  return { headers: { Authorization: token && `Bearer ${token}` } };
}

/** The server lays a reply of megabytes out in lines. */
function isLongJson(data: unknown): data is string {
  return typeof data === "string" && data.startsWith('{\n"');
}

const [readAtOnce] = axios.defaults.transformResponse as AxiosResponseTransformer[];
const readUnlessLong: AxiosResponseTransformer = function (data: unknown, ...rest) {
  return isLongJson(data) ? data : readAtOnce.call(this, data, ...rest);
};

export interface Bearer {
  token(): string | null;
  /** Resolves to another token to try, if there is one. */
  refused(token: string, status: number): Promise<string | null>;
}

/** Calls to the server. Whatever goes wrong is thrown as an `ApiError`. */
export class Api {
  readonly http: AxiosInstance;
  private readonly clock: Device["clock"];
  private bearer?: Bearer;

  constructor({ serverUrl, http, clock }: Pick<Device, "serverUrl" | "http" | "clock">) {
    this.clock = clock;
    this.http = create({ baseURL: serverUrl, adapter: http, timeout: TIMEOUT_MS });
    axiosRetry(this.http, {
      retries: 3,
      retryDelay: exponentialDelay,
      shouldResetTimeout: true,
      retryCondition: ({ code, config, response }) =>
        code !== "ERR_CANCELED" &&
        IDEMPOTENT_METHODS.includes(config?.method ?? "") &&
        (response?.status ?? 500) >= 500,
    });
  }

  authorise(bearer: Bearer): void {
    this.bearer = bearer;
  }

  /** The token is chosen once, so that a retry never goes out as whoever has signed in since. */
  async send<Data>(request: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
    const token = request.headers?.Authorization === undefined ? (this.bearer?.token() ?? null) : null;
    try {
      return await this.sendWith(token, request);
    } catch (error) {
      const status = (error as ApiError).status ?? 0;
      const renewed = token && NOT_YOURS_STATUSES.includes(status) && (await this.bearer?.refused(token, status));
      if (!renewed) throw error;
      return this.sendWith(renewed, request);
    }
  }

  /** A reply that does not fit the schema is not the server's: a campsite's sign-in page, say. */
  async call<Reply>(schema: z.ZodType<Reply>, request: AxiosRequestConfig): Promise<Reply> {
    const { data } = await this.send({ ...request, transformResponse: [readUnlessLong] });
    const pace = paceOn(this.clock);
    try {
      if (!isLongJson(data)) return await checkPaced(schema, data, pace);
      await this.clock.breathe();
      return await checkPaced(schema, await readJson(strToU8(data), pace), pace);
    } catch (misfit) {
      throw new ApiError(misfit);
    }
  }

  private async sendWith<Data>(token: string | null, request: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
    try {
      return await this.http.request<Data>(mergeConfig(bearing(token), request));
    } catch (error) {
      throw new ApiError(error);
    }
  }
}
