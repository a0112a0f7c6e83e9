import type { Event } from "@twotrack/core/contract/event";
import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useDocument } from "../../hooks/events/useDocument";
import { useFreshEvent } from "../../hooks/events/useFreshEvent";
import { useWords } from "../../hooks/useWords";
import type { Documents } from "../../services/events/documents";
import type { HeldLedger, OwnEntry } from "../../services/events/shelf";
import { Page, Pending } from "../ui";

interface HeldProps<Value> {
  id: string;
  children: (value: Value) => ReactNode;
}

/** Stands in for a screen until the document that it needs is open. */
export function WithDocument<Value>({
  documents,
  id,
  children,
}: HeldProps<Value> & { documents: Documents<Value> }): ReactNode {
  const { t } = useWords();
  const { value, problem, retry } = useDocument(documents, id);
  if (value) return children(value);
  return (
    <Page title={t("events.title")}>
      <Pending problem={problem} retry={retry} />
    </Page>
  );
}

export function WithEvent(props: HeldProps<Event>): ReactNode {
  return <WithDocument documents={useServices().events.shelf.published} {...props} />;
}

export interface Competing {
  event: Event;
  own: OwnEntry;
}

export function WithEntry({ id, children }: HeldProps<Competing>): ReactNode {
  const { entries } = useServices().events.shelf;
  return (
    <WithEvent id={id}>
      {(event) => (
        <WithDocument documents={entries} id={id}>
          {(own) => children({ event, own })}
        </WithDocument>
      )}
    </WithEvent>
  );
}

export interface Organising {
  event: Event;
  ledger: HeldLedger;
}

export function WithLedger({ id, children }: HeldProps<Organising>): ReactNode {
  const { ledgers } = useServices().events.shelf;
  useFreshEvent(id);
  return (
    <WithEvent id={id}>
      {(event) => (
        <WithDocument documents={ledgers} id={id}>
          {(ledger) => children({ event, ledger })}
        </WithDocument>
      )}
    </WithEvent>
  );
}
