import type { User } from "@meterway/domain";
import { createSearchMatcher } from "../../shared/format";

export function filterUsers(users: User[], query: string): User[] {
  const matchesQuery = createSearchMatcher(query);
  return users.filter(({ displayName, email }) => matchesQuery(`${displayName} ${email}`));
}
