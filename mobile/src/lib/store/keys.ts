/** Short, because a browser counts every key against its 5 MB. */
const USER_KEY = /^u:([^:]+):(.*)$/;

/** Whatever is stored under a user's keys is cleared at sign-out, and moves with the user's work to a new account. */
export function userKey(userId: string, name: string): string {
  return `u:${userId}:${name}`;
}

export function splitUserKey(key: string): { userId: string; name: string } | undefined {
  const parts = USER_KEY.exec(key);
  return parts ? { userId: parts[1], name: parts[2] } : undefined;
}
