import type { User } from "../contract/user";
import { DAY_MS } from "../geo/units";

export const TRIAL_DAYS = 14;

/** How many of each a driver may have without Premium. With it there is no limit. */
const FREE_LIMITS = { customAreas: 1, countryPacks: 0, activeConvoys: 1, publishedEvents: 1, cloudRoutes: 0 };
export type Limit = keyof typeof FREE_LIMITS;
export const LIMITS = Object.keys(FREE_LIMITS) as Limit[];

type Subscriber = Pick<User, "premiumUntil"> | null;

/** A day that has begun counts. */
export function premiumDaysLeft(user: Subscriber, now: number): number {
  return Math.max(0, Math.ceil(((user?.premiumUntil ?? 0) - now) / DAY_MS));
}

export function hasPremium(user: Subscriber, now: number): boolean {
  return premiumDaysLeft(user, now) > 0;
}

/** Whether nothing has been bought beyond the trial. A store may round its end up to the day. */
export function isOnTrial(user: User | null): boolean {
  return Boolean(user?.trialStartedAt && premiumDaysLeft(user, user.trialStartedAt) <= TRIAL_DAYS + 1);
}

/** Whether a driver who has `used` of them may have one more. */
export function allowsAnother(limit: Limit, used: number, isPremium: boolean): boolean {
  return isPremium || used < FREE_LIMITS[limit];
}

export function limitCode(limit: Limit): string {
  return `premium.${limit}`;
}
