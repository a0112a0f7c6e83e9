import { guestKeySchema, userSchema } from "@twotrack/core/contract/user";
import pLimit from "p-limit";
import { z } from "zod";
import type { BaseServices } from "../base";

const KEY = "account";

const credentialsSchema = z.object({
  /** Null until the server has been told of this phone. */
  user: userSchema.nullable().default(null),
  email: z.string().nullable().default(null),
  /** Null beside an account once the server has refused it. */
  token: z.string().nullable().default(null),
  guestKey: guestKeySchema.nullable().default(null),
  /** Tokens that were signed out of, until the server has heard of it. */
  toRevoke: z.array(z.string()).default([]),
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** One entry in the system's keychain, so that a kill never leaves one user beside another's token. */
export class Keychain {
  private readonly inOrder = pLimit(1);

  constructor(private readonly base: Pick<BaseServices, "device" | "records">) {}

  /** What can't be read, as after a backup was put on another phone, makes a guest. */
  async read(): Promise<Credentials> {
    try {
      return credentialsSchema.parse(JSON.parse((await this.base.device.secrets.get(KEY)) ?? "{}"));
    } catch {
      return credentialsSchema.parse({});
    }
  }

  write(credentials: Credentials): Promise<void> {
    const { device, records } = this.base;
    const text = JSON.stringify(credentialsSchema.parse(credentials));
    return records.writing(() => this.inOrder(() => device.secrets.set(KEY, text)));
  }
}
