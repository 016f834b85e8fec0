import { MAX_FILE_BYTES } from '@rental/domain/documents';
import { ApiError } from '../../infrastructure/api-error.ts';

const MAX_PROCESS_BYTES = 20 * MAX_FILE_BYTES;
const MAX_ACCOUNT_BYTES = 4 * MAX_FILE_BYTES;

interface Reservation {
  ownerId: string;
  sizeBytes: number;
}

export interface UploadBudget {
  /** Throws if the account or the process is already receiving too much. Returns a function that releases the bytes. */
  reserve(reservation: Reservation): () => void;
}

function sumBytes(reservations: Reservation[]): number {
  return reservations.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** Bounds the memory of the uploads that one process is receiving. */
export function createUploadBudget(): UploadBudget {
  const reservations = new Set<Reservation>();
  return {
    reserve(reservation) {
      const processReservations = [...reservations, reservation];
      const accountReservations = processReservations.filter(({ ownerId }) => ownerId === reservation.ownerId);
      if (sumBytes(processReservations) > MAX_PROCESS_BYTES || sumBytes(accountReservations) > MAX_ACCOUNT_BYTES) {
        throw new ApiError('SERVICE_UNAVAILABLE', 'Too many uploads are in progress');
      }
      reservations.add(reservation);
      return () => reservations.delete(reservation);
    },
  };
}
