import type { LeaseWording } from './lease-wording.ts';

export const englishWording: LeaseWording = {
  locale: 'en-GB',
  fixedTerm: {
    term: 'The lease starts on {{startDate}} and its last day is {{endDate}}.',
    rentChange: 'The rent stays the same throughout the term.',
  },
  openEnded: {
    term: 'The lease starts on {{startDate}} and has no end date. It continues until a party ends it by written notice, with the notice period and on the grounds that the law requires.',
    rentChange: 'The rent changes only by a signed agreement or as the law provides.',
  },
  firstLease: {
    start:
      'The Landlord hands over the Home and its keys on the start date, vacant, clean and fit to live in. No rent is owed for any day by which the Landlord delays the handover.',
    deposit: 'The deposit is {{deposit}}, due on the start date.',
  },
  renewal: {
    start:
      "It renews the parties' previous lease of the Home and replaces it from the start date. Amounts owed under the previous lease remain owed.",
    deposit: 'The deposit of {{deposit}} under the previous lease carries over, and is not due a second time.',
  },
  composeText: (clauses) => `RESIDENTIAL LEASE

1. PARTIES
This lease is between {{landlordName}} (the Landlord), who owns the Home or is authorised to let it for its owner, and {{renterName}} (the Renter).

2. THE HOME
The Landlord lets to the Renter the home at {{address}} (the Home), with its fixtures and any furnishings handed over at move-in.

3. TERM
${clauses.term} ${clauses.start}

4. RENT
The rent is {{rent}} a month, due on day {{dueDay}} of each month. All amounts are in {{currency}}. A part of a rent period is charged by the day. A payment whose due day falls before the start date is due on the start date, and one whose due day falls after the last day is due on the last day. The Landlord tells the Renter in writing where to pay, and records each payment received. ${clauses.rentChange}

5. FEES AND UTILITIES
Monthly fees, due and apportioned with the rent: {{monthlyFees}}
One-time fees, due on the start date: {{oneTimeFees}}
The Renter pays for the utilities and services used at the Home, except those that the fees above or the additional terms cover. The Landlord pays the taxes and insurance that fall on the owner.

6. DEPOSIT
${clauses.deposit} The Landlord holds it as the law requires, and may deduct from it only unpaid amounts and the cost of damage beyond normal wear. The Landlord returns the rest, with an itemised list of deductions, within 30 days after the Renter moves out, or sooner if the law requires.

7. USE AND OCCUPANTS
The Home is for use as a private residence. Number of occupants: {{occupants}}. The Renter follows the building's rules, does not disturb the neighbours, and does not sublet or assign the lease without the Landlord's written consent.

8. PETS
Pets that the Renter declared in the application are allowed, unless the additional terms say otherwise. Any other pet needs the Landlord's written consent. An assistance animal needs none.

9. CARE AND REPAIRS
The Landlord keeps the structure, water, heating, electricity and supplied appliances safe and working, and makes repairs within a reasonable time. The Renter keeps the Home clean, reports faults promptly, and pays for damage beyond normal wear that the Renter, other occupants or guests cause. Alterations need the Landlord's written consent.

10. PRIVACY AND ENTRY
The Renter may live in the Home undisturbed. The Landlord may enter for repairs, inspections or viewings at a reasonable hour, after at least 24 hours' written notice, and without notice only in an emergency.

11. ENDING THE LEASE
The parties may renew the lease or end it early by written agreement. Either party may end it for a serious breach that the other has not put right after written notice, following the notice periods and procedure that the law sets. At the end, the Renter returns all keys and leaves the Home empty of belongings and in its move-in condition, apart from normal wear.

12. NOTICES
A message in Rental Companion counts as written notice, except where the law requires another form.

13. GOVERNING LAW
The law of the place where the Home is located governs this lease. Nothing here removes a right that this law does not allow a party to give up. If one term is invalid, the others still apply.

14. ADDITIONAL TERMS
{{additionalTerms}}

15. WHOLE AGREEMENT AND SIGNATURES
This is the whole agreement, and a change to it needs both parties' signatures. The parties sign electronically and intend their signatures to bind them as handwritten ones would. The lease takes effect when both have signed.`,
};
