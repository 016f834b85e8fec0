import { randomUUID } from 'node:crypto';
import type { Listing } from '@rental/domain/listings';
import { addDays } from '@rental/domain/values';
import type { DemoUser } from './demo-users.ts';

export async function offerDemoViewings({ api, random }: DemoUser, listings: Listing[], today: string): Promise<void> {
  for (const { id: listingId } of listings) {
    for (const time of ['11:00', '17:30', '18:00']) {
      const date = addDays(today, random.pickInteger(2, 14));
      await api.viewings.createSlot({
        id: randomUUID(),
        listingId,
        date,
        time,
        durationMinutes: 30,
        capacity: 3,
        videoUrl: '',
      });
    }
  }
}

export async function exchangeDemoMessages(agent: DemoUser, renter: DemoUser, listing: Listing): Promise<void> {
  const thread = { listingId: listing.id, renterId: renter.id, issueId: null };
  const messages = [
    { sender: renter, text: 'Hello! Is there somewhere to keep a bicycle?' },
    { sender: agent, text: 'Yes, there is a locked shed in the courtyard, and each flat has a cellar room.' },
    { sender: renter, text: "Perfect, thank you. I'll send my application now." },
  ];
  for (const { sender, text } of messages) {
    await sender.api.conversations.sendMessage({ id: randomUUID(), thread, text, attachmentDocumentId: null });
  }
}
