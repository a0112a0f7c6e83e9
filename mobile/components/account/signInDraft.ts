import { createContext, type Dispatch } from "react";

/** How far a sign-in has come. It outlasts the sheet, so that closing that costs neither the address nor the code. */
export interface SignInDraft {
  address: string;
  /** When a code was last mailed to the address. */
  sentAt?: number;
}

export const SignInDraftContext = createContext<[SignInDraft | null, Dispatch<SignInDraft | null>]>([
  null,
  () => undefined,
]);
