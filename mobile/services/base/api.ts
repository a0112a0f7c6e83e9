import { AppError, problemSchema } from "@twotrack/core/contract/error";
import { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse, create, isAxiosError, isCancel } from "axios";
import axiosRetry, { exponentialDelay } from "axios-retry";
import type { z } from "zod";
import type { Device } from "../../device/device";

const TIMEOUT_MS = 15_000;
const IDEMPOTENT_METHODS = ["get", "head", "put", "delete"];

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

/** Calls to the server. Whatever goes wrong is thrown as an `ApiError`. */
export class Api {
  readonly http: AxiosInstance;

  constructor({ serverUrl, http }: Pick<Device, "serverUrl" | "http">) {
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

  async send<Data>(request: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
    try {
      return await this.http.request<Data>(request);
    } catch (error) {
      throw new ApiError(error);
    }
  }

  /** A reply that does not fit the schema is not the server's: a campsite's sign-in page, say. */
  async call<Reply>(schema: z.ZodType<Reply>, request: AxiosRequestConfig): Promise<Reply> {
    const reply = schema.safeParse((await this.send(request)).data);
    if (!reply.success) throw new ApiError(reply.error);
    return reply.data;
  }
}
