import type { ConditionReport, Room } from '@rental/domain/inspections';
import type { JSONColumnType } from 'kysely';

export interface Tables {
  conditionReport: Omit<ConditionReport, 'rooms'> & { rooms: JSONColumnType<Room[]> };
}
