import { z } from "zod";
import { problemSchema } from "./error";

/** A larger message closes the socket. */
export const MAX_SOCKET_MESSAGE_BYTES = 32_000;

/** The status means what it does in HTTP. */
export const socketRefusalSchema = problemSchema.extend({ status: z.int() });
export type SocketRefusal = z.infer<typeof socketRefusalSchema>;

export const acknowledgementSchema = z.object({
  refusal: socketRefusalSchema.optional(),
  reply: z.unknown().optional(),
});
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
