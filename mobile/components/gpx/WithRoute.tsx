import type { Route } from "@twotrack/core/contract/route";
import { type ReactNode } from "react";
import { useSavedRoute } from "../../hooks/useSavedRoute";
import { Page, Pending } from "../ui";

/** Stands in for a screen until its route has been read. */
export function WithRoute({
  id,
  title,
  show,
}: {
  id: string;
  title: string;
  show: (route: Route) => ReactNode;
}): ReactNode {
  const { value, problem, retry } = useSavedRoute(id);
  if (value) return show(value);
  return (
    <Page title={title}>
      <Pending problem={problem} retry={retry} />
    </Page>
  );
}
