import { transition, type AnyStateMachine, type EventFromLogic, type StateValueFrom } from 'xstate';

export class InvalidTransitionError extends Error {}

type EventType<Machine extends AnyStateMachine> = EventFromLogic<Machine>['type'];

export function canTransition<Machine extends AnyStateMachine>(
  machine: Machine,
  status: StateValueFrom<Machine>,
  event: EventType<Machine>,
): boolean {
  return machine.resolveState({ value: status, context: {} }).can({ type: event });
}

/** Applies `event` as a pure transition. `Status` must be the union of the machine's state names. */
export function getNextStatus<Machine extends AnyStateMachine, Status extends StateValueFrom<Machine> & string>(
  machine: Machine,
  status: Status,
  event: EventType<Machine>,
): Status {
  if (!canTransition(machine, status, event)) {
    throw new InvalidTransitionError(`${machine.id} with status ${status} does not accept the event ${event}`);
  }
  const snapshot = machine.resolveState({ value: status, context: {} });
  const [nextSnapshot] = transition<AnyStateMachine>(machine, snapshot, { type: event });
  return nextSnapshot.value;
}
