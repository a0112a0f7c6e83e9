import { parse } from "pg-connection-string";
import { z } from "zod";

const NO_ADDRESS = "must be PostgreSQL's address, as postgres://USER:PASSWORD@HOST:5432/DATABASE";
/** A URL, or a socket's folder. pg would take any other text for the name of a database on a host called "base". */
const ADDRESS_START = /^(\/|[a-z][a-z\d+.-]*:([/?]|$))/i;

/** Whatever pg can connect to. That is more than `URL` takes, such as a user with no host. */
export const databaseAddressSchema = z
  .string({ error: NO_ADDRESS })
  .trim()
  .regex(ADDRESS_START, { abort: true })
  .superRefine((address, context) => {
    try {
      parse(address);
    } catch (error) {
      const { path } = error as NodeJS.ErrnoException;
      context.addIssue(path ? `names a file that can't be read: ${path}` : NO_ADDRESS);
    }
  });
