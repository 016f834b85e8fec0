/** Returns a `[user, record]` pair for each synced record whose status, if `statuses` is given, is among them. */
export function selectRecords(users, collection, statuses) {
  return users.flatMap((user) =>
    Object.entries(user.records)
      .filter(
        ([key, record]) => key.startsWith(`${collection}/`) && record && (statuses?.includes(record.status) ?? true),
      )
      .map(([, record]) => [user, record]),
  );
}

export function selectUsers(users) {
  return users.map((user) => [user]);
}

export function pairRentersWithListings(renters, professionals) {
  return selectRecords(professionals, 'listings', ['active']).flatMap(([, listing]) =>
    renters.map((renter) => [renter, listing]),
  );
}
