export interface Tables {
  invitation: { listingId: string; renterId: string; isOpen: boolean; createdAt: string };
}
