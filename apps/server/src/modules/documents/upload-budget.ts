import { MAX_FILE_BYTES } from '@rental/domain/documents';
import { ApiError } from '../../infrastructure/api-error.ts';

const MAX_BYTES_PER_PROCESS = 20 * MAX_FILE_BYTES;
const MAX_BYTES_PER_ACCOUNT = 4 * MAX_FILE_BYTES;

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

/** Bounds the uploads that one process is receiving. The S3 store holds each of them in memory. */
export function createUploadBudget(): UploadBudget {
  const reservations = new Set<Reservation>();
  return {
    reserve(reservation) {
      const processReservations = [...reservations, reservation];
      const accountReservations = processReservations.filter(({ ownerId }) => ownerId === reservation.ownerId);
      if (
        sumBytes(processReservations) > MAX_BYTES_PER_PROCESS ||
        sumBytes(accountReservations) > MAX_BYTES_PER_ACCOUNT
      ) {
        throw new ApiError('SERVICE_UNAVAILABLE', 'Too many uploads are in progress');
      }
      reservations.add(reservation);
      return () => reservations.delete(reservation);
    },
  };
}
