import type { Language } from '@rental/domain/accounts';

const en = {
  title: 'Rent statement',
  address: 'Home',
  renter: 'Renter',
  owner: 'Landlord',
  statementDate: 'Statement date',
  owed: 'Balance on this date',
  credit: 'Paid ahead on this date',
  posted: 'Posted',
  upcoming: 'Not yet due',
  columns: {
    date: 'Date',
    status: 'Status',
    description: 'Description',
    periodStart: 'Period start',
    periodEnd: 'Period end',
    note: 'Note',
    charged: 'Charged',
    received: 'Received',
    balance: 'Balance',
    currency: 'Currency',
  },
  kinds: {
    rent: 'Rent',
    charge: 'Charge',
    received: 'Payment received',
    refund: 'Refund',
    deposit: 'Kept from the deposit',
    reversal: 'Reversal',
  },
  deposit: {
    title: 'Deposit',
    amount: 'Agreed in the lease',
    held: 'Received',
    arrears: 'Unpaid rent and charges',
    response: 'Deductions',
    responses: { pending: 'Awaiting the renter', accepted: 'Accepted', disputed: 'Disputed' },
    returned: 'Returned',
    returnedDate: 'Date returned',
  },
};

export const statementTexts: Record<Language, typeof en> = { en };
