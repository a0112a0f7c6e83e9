import { dropDatabase, ensureDatabase, SetupError } from "../../dev/server/database";
import { prepareMaps } from "../../dev/server/devMaps";

export default async function setup({ provide }) {
  const trial = `twotrack_test_trial_${process.pid}`;
  await ensureDatabase(trial).catch((error) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
  await dropDatabase(trial);
  provide("island", await prepareMaps());
}
