// `seats` holds UserSummary objects in table order, two to a table. An odd last one has the bye.

/** Keeps the order of `matches` for the players who are still checked in, and adds the others at the end. */
export function buildSeats(rosterEntries, matches) {
  const activeUsers = rosterEntries.filter((entry) => entry.state === 'checkedIn').map((entry) => entry.user);
  const usersById = new Map(activeUsers.map((user) => [user.id, user]));
  const seatedIds = matches.flatMap((match) => [match.playerAId, match.playerBId]);
  return [...new Set([...seatedIds, ...usersById.keys()])].flatMap((userId) => usersById.get(userId) ?? []);
}

export function swapSeats(seats, firstUser, secondUser) {
  const replacementsById = { [firstUser.id]: secondUser, [secondUser.id]: firstUser };
  return seats.map((user) => replacementsById[user.id] ?? user);
}

export function groupIntoTables(seats) {
  return Array.from({ length: Math.ceil(seats.length / 2) }, (_, index) => {
    const users = seats.slice(2 * index, 2 * index + 2);
    return { users, pairing: { playerAId: users[0].id, playerBId: users[1]?.id ?? null } };
  });
}

/** For a bye, whether the player has had one. */
export function haveMet(matches, { playerAId, playerBId }) {
  return matches.some((match) =>
    [playerAId, playerBId].every((id) => id === match.playerAId || id === match.playerBId),
  );
}
