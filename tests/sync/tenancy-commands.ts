import { randomUUID } from 'node:crypto';
import { createDocument } from '@rental/server/testing/factories/documents';
import { addReportPhoto, confirmReport } from '@rental/server/testing/factories/inspections';
import { createRenewal, createTemplate } from '@rental/server/testing/factories/leases';
import { selectRecords, selectUsers } from './select-arguments.ts';

export function listTenancyCommands({ renters, professionals, users }, stepIndex) {
  const text = `Step ${stepIndex}`;
  const reports = selectRecords(users, 'conditionReports');
  return {
    recordAmount: [
      selectRecords(professionals, 'payments'),
      ({ api }, { id }) =>
        api.tenancies.recordAmount({
          id: randomUUID(),
          paymentId: id,
          amount: 400_000,
          receivedDate: '2027-01-08',
          note: text,
        }),
    ],
    reverseEntry: [
      selectRecords(professionals, 'ledgerEntries'),
      ({ api }, { id }) => api.tenancies.reverseEntry({ id }),
    ],
    recordRefund: [
      selectRecords(professionals, 'tenancies').filter(([, { balance }]) => balance < 0),
      ({ api }, { id }) =>
        api.tenancies.recordRefund({
          id: randomUUID(),
          tenancyId: id,
          amount: 1,
          receivedDate: '2027-01-08',
          note: text,
        }),
    ],
    cancelCharge: [
      selectRecords(professionals, 'payments').filter(([, { kind }]) => kind === 'charge'),
      ({ api }, { id }) => api.tenancies.cancelCharge({ id }),
    ],
    attachReceipt: [
      selectRecords(renters, 'payments'),
      async (user, { id }) =>
        user.api.tenancies.attachReceipt({ paymentId: id, documentId: (await createDocument(user)).id }),
    ],
    requestMoveOut: [
      selectRecords(renters, 'tenancies'),
      ({ api }, { id }) => api.tenancies.requestMoveOut({ id, moveOutDate: '2027-06-15' }),
    ],
    closeMoveOutRequest: [
      selectRecords(users, 'tenancies'),
      ({ api }, { id }) => api.tenancies.closeMoveOutRequest({ id }),
    ],
    recordMoveOut: [
      selectRecords(professionals, 'tenancies'),
      ({ api }, { id }) => api.tenancies.recordMoveOut({ id, moveOutDate: `2027-0${2 + (stepIndex % 3)}-15` }),
    ],
    recordDeposit: [
      selectRecords(professionals, 'deposits', ['due']),
      ({ api }, { id, amount }) => api.tenancies.recordDeposit({ id, heldAmount: amount, receivedDate: '2027-01-08' }),
    ],
    setDeductions: [
      selectRecords(professionals, 'deposits', ['held']),
      ({ api }, { id }) =>
        api.tenancies.setDeductions({ id, deductions: [{ label: text, amount: 100 }], arrearsDeduction: 0 }),
    ],
    disputeDeductions: [
      selectRecords(renters, 'deposits').filter(([, { response }]) => response),
      ({ api }, { id, revision }) => api.tenancies.disputeDeductions({ id, revision, reason: text }),
    ],
    returnDeposit: [
      selectRecords(professionals, 'deposits', ['held']).filter(([, { response }]) => response),
      ({ api }, { id }) => api.tenancies.returnDeposit({ id, returnedDate: '2027-01-08' }),
    ],

    saveTemplate: [selectUsers(professionals), (user) => createTemplate(user)],
    deleteTemplate: [
      selectRecords(professionals, 'leaseTemplates'),
      ({ api }, { id }) => api.leases.deleteTemplate({ id }),
    ],
    renewLease: [selectRecords(professionals, 'leases', ['fully_signed']), (user, lease) => createRenewal(user, lease)],

    startReport: [
      selectRecords(users, 'tenancies'),
      ({ api }, { id }) => api.inspections.start({ tenancyId: id, kind: 'move_in', roomNames: [text] }),
    ],
    saveRoom: [
      reports,
      ({ api }, { id, rooms: [room] }) =>
        api.inspections.saveRoom({ ...room, reportId: id, roomId: room.id, condition: 'good' }),
    ],
    saveRemark: [
      reports,
      ({ api }, { id, rooms: [room] }) => api.inspections.saveRemark({ reportId: id, roomId: room.id, remark: text }),
    ],
    addReportPhoto: [reports, (user, { id, rooms: [room] }) => addReportPhoto(user, { reportId: id, roomId: room.id })],
    confirmReport: [reports, (user, { id }) => confirmReport(user, id)],
  };
}
