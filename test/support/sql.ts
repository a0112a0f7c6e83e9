import pg from "pg";

/** Runs one statement behind the server's back, and returns its rows. */
export function sqlOn(connectionString: string) {
  return async (text: string, ...values: unknown[]) => {
    const client = new pg.Client({ connectionString });
    await client.connect();
    return (await client.query(text, values).finally(() => client.end())).rows;
  };
}
