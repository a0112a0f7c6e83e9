import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";
import { endPremium, type Letter, readMailbox, switchAccount } from "../../standins/logins";
import { Section } from "./controls";
import type { Simulator } from "./simulator";

const MAILBOX_EVERY_MS = 2000;

function Mailbox({ serverUrl }: { serverUrl: string }): ReactNode {
  const [letters, setLetters] = useState<Letter[]>([]);
  useEffect(() => {
    const timer = setInterval(() => readMailbox(serverUrl).then(setLetters, () => undefined), MAILBOX_EVERY_MS);
    return () => clearInterval(timer);
  }, [serverUrl]);
  const lines = letters.slice(0, 2).map(({ to, subject }) => `To ${to}:\n${subject}`);
  return <pre aria-label="Mailbox">{lines.join("\n") || "Sign-in codes arrive here, for any address"}</pre>;
}

export function AccountSection({ services }: Simulator): ReactNode {
  const { account, purchases, api, device, faults } = services;
  const { isPremium } = useStore(account.store);
  async function logIn(plan: "free" | "premium"): Promise<void> {
    await switchAccount(services, `${plan}@example.org`);
    if (plan === "premium" && !account.isPremium) await purchases.buy("premium");
  }
  async function revokeSession(): Promise<void> {
    await api.send({ method: "delete", url: "/api/session" });
    await account.refresh();
  }
  return (
    <Section title="Account and mailbox">
      <button onClick={() => logIn("free").catch(faults.report)}>Sign in as a free user</button>
      <button onClick={() => logIn("premium").catch(faults.report)}>Sign in with Premium</button>
      <button disabled={!isPremium} onClick={() => endPremium(services).catch(faults.report)}>
        Let Premium run out
      </button>
      <button disabled={!account.isSignedIn} onClick={() => revokeSession().catch(faults.report)}>
        End the session
      </button>
      <Mailbox serverUrl={device.serverUrl} />
    </Section>
  );
}
