/** The system's questions that the driver has been shown. */
export const questions: string[] = [];

/** The driver says yes when asked, unless they have refused before. */
export function permissionTo(name: string) {
  const permission = {
    status: "undetermined",
    get: async () => {
      const { status } = permission;
      return { status, granted: status === "granted", canAskAgain: status !== "denied", expires: "never" };
    },
    request: () => {
      if (permission.status === "undetermined") {
        questions.push(name);
        permission.status = "granted";
      }
      return permission.get();
    },
  };
  return permission;
}
