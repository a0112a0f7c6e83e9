import { AppError, hasCode } from "@twotrack/core/contract/error";
import { emailSchema, type Session, sessionSchema, userSchema } from "@twotrack/core/contract/user";
import { DAY_MS } from "@twotrack/core/geo/units";
import { allowsAnother, hasPremium, type Limit, limitCode } from "@twotrack/core/premium/limits";
import type { AxiosRequestConfig } from "axios";
import pLimit from "p-limit";
import type { Stop } from "../../device/types/system";
import type { BaseServices } from "../base";
import { bearing, NO_CONTENT } from "../base/api";
import { Observable } from "../base/observable";
import { type Credentials, Keychain } from "./keychain";

export interface AccountState extends Credentials {
  isPremium: boolean;
  /** The account that was last deleted here, for services to let go of what they kept for it. */
  deletedId?: string | null;
}

const SIGNED_OUT = { user: null, email: null, token: null };

/** Who this phone is to the server. The last known state holds offline. */
export class Account extends Observable<AccountState> {
  /** A guest's token that arrives late must not replace an account's. */
  private readonly inTurn = pLimit(1);
  private stopPremiumWatch?: Stop;
  private spareSession?: Session;
  /** The tokens of the guest who last signed in, and of the account that took over what they had. */
  private handedOver?: { from: (string | null)[]; to: string };

  private constructor(
    private readonly base: BaseServices,
    private readonly keychain: Keychain,
    credentials: Credentials,
  ) {
    super({ ...credentials, isPremium: false });
    this.show({});
    base.api.authorise({
      token: () => this.state.token,
      refused: async (token, status) =>
        (await this.heirOf(token)) ?? (status === 401 ? this.tokenRefused(token) : null),
    });
  }

  static async open(base: BaseServices): Promise<Account> {
    const keychain = new Keychain(base);
    return new Account(base, keychain, await keychain.read());
  }

  /** Null for a guest. An account whose session has ended keeps its id until it signs out. */
  get accountId(): string | null {
    const { user } = this.state;
    return user && !user.isGuest ? user.id : null;
  }

  get isSignedIn(): boolean {
    return this.accountId !== null && this.state.token !== null;
  }

  get sessionEnded(): boolean {
    return this.accountId !== null && this.state.token === null;
  }

  get isPremium(): boolean {
    return hasPremium(this.state.user, this.base.device.clock.now());
  }

  /** Refuses one more to a driver who has `used` of them, with the error that opens the Premium sheet. */
  enforceLimit(limit: Limit, used: number = 0): void {
    if (!allowsAnother(limit, used, this.isPremium)) throw new AppError(limitCode(limit));
  }

  /** Makes sure that calls carry a token, a guest's if nobody is signed in. Needs a signal only the first time. */
  async identity(): Promise<Session> {
    return this.session() ?? this.inTurn(async () => this.session() ?? this.becomeGuest());
  }

  /** Like `identity`, but a guest stands in for an account whose session has ended, so that a convoy goes on. */
  async anyIdentity(): Promise<Session> {
    return this.sessionEnded ? (this.spareSession ??= await this.guestSession()) : this.identity();
  }

  /** For a 401. A guest gets a new token, which is returned; an account has to sign in again. */
  async tokenRefused(token: string): Promise<string | null> {
    if (token === this.spareSession?.token) this.spareSession = undefined;
    if (token === this.state.token) await this.keep({ token: null });
    return this.state.user?.isGuest ? (await this.identity()).token : null;
  }

  async requestCode(email: string): Promise<void> {
    await this.base.api.call(NO_CONTENT, this.posting("/api/codes", { email }));
  }

  signIn(email: string, code: string): Promise<void> {
    return this.inTurn(async () => {
      const { user, token } = this.state;
      // With a token that has lapsed, the server would not know whose convoy and entries to hand over.
      if (user?.isGuest) await this.becomeGuest();
      const session = await this.base.api.call(sessionSchema, this.posting("/api/session", { email, code }));
      this.handedOver = { from: user?.isGuest ? [token, this.state.token] : [], to: session.token };
      await this.keep({ ...session, email: emailSchema.parse(email), guestKey: null });
    });
  }

  /** Works with no signal: the token is revoked when there is one. */
  signOut(): Promise<void> {
    const { token, toRevoke } = this.state;
    return this.keep({ ...SIGNED_OUT, toRevoke: token ? [...toRevoke, token] : toRevoke });
  }

  async revokeOldTokens(): Promise<void> {
    for (const token of this.state.toRevoke) {
      await this.base.api
        .call(NO_CONTENT, { method: "delete", url: "/api/session", ...bearing(token) })
        .catch((error: unknown) => {
          if (!hasCode(error, "account.sessionEnded")) throw error;
        });
      await this.keep({ toRevoke: this.state.toRevoke.filter((other) => other !== token) });
    }
  }

  /** Deletes the account and all that the server holds of it. */
  async remove(): Promise<void> {
    const deletedId = this.accountId;
    await this.base.api.call(NO_CONTENT, { method: "delete", url: "/api/me" });
    await this.keep(SIGNED_OUT);
    this.set({ deletedId });
  }

  async rename(displayName: string): Promise<void> {
    await this.identity();
    await this.updateUser({ method: "put", url: "/api/me", data: { displayName } });
  }

  /** Learns what changed on the server, and tells it the language. */
  async refresh(): Promise<void> {
    if (!this.isSignedIn) return;
    await this.updateUser({ url: "/api/me" });
    const { language } = this.base.words.state;
    if (this.isSignedIn && this.state.user?.language !== language)
      await this.updateUser({ method: "put", url: "/api/me", data: { language } });
  }

  redeem(receipt: string): Promise<void> {
    return this.updateUser({ method: "put", url: "/api/me/receipt", data: { receipt } });
  }

  /** A guest's call that was under way during the sign-in finds that its entry or convoy is now the account's. */
  private heirOf(token: string): Promise<string | null> {
    return this.inTurn(async () => {
      const { from, to } = this.handedOver ?? {};
      return from?.includes(token) && to === this.state.token ? to : null;
    });
  }

  private session(): Session | null {
    const { user, token } = this.state;
    return user && token ? { user, token } : null;
  }

  private posting(url: string, data: object): AxiosRequestConfig {
    const { language } = this.base.words.state;
    return { method: "post", url, data: { ...data, language }, ...bearing(this.state.token) };
  }

  private async becomeGuest(): Promise<Session> {
    if (this.sessionEnded) throw new AppError("account.sessionEnded");
    const session = await this.guestSession();
    await this.keep(session);
    return session;
  }

  private async guestSession(): Promise<Session> {
    const { api, device } = this.base;
    const guestKey = this.state.guestKey ?? { deviceId: device.crypto.uuid(), secret: device.crypto.uuid() };
    await this.keep({ guestKey });
    return api.call(sessionSchema, this.posting("/api/guests", guestKey));
  }

  private async updateUser(request: AxiosRequestConfig): Promise<void> {
    const before = this.state.user;
    const user = await this.base.api.call(userSchema, request);
    // A read that was overtaken by a change would undo it.
    const overtaken = !request.method && this.state.user !== before;
    const differs = JSON.stringify(user) !== JSON.stringify(this.state.user);
    if (user.id === this.state.user?.id && differs && !overtaken) await this.keep({ user });
  }

  /** A full disk must not keep a token from being used: an SOS may be waiting for it. */
  private async keep(change: Partial<Credentials>): Promise<void> {
    const written = this.keychain.write({ ...this.state, ...change }).catch(this.base.faults.report);
    this.show(change);
    await written;
  }

  private show(change: Partial<Credentials>): void {
    const { user } = { ...this.state, ...change };
    const leftMs = (user?.premiumUntil ?? 0) - this.base.device.clock.now();
    this.stopPremiumWatch?.();
    // A timer can't be set for more than 24 days.
    if (leftMs > 0) this.stopPremiumWatch = this.base.schedule.after(Math.min(leftMs, DAY_MS), () => this.show({}));
    this.set({ ...change, isPremium: leftMs > 0 });
  }
}
