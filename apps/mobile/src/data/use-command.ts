import type { ApiClient } from '@rental/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useRuntime } from './use-runtime';

export interface Command<Input> {
  /** Does nothing while an earlier call is running, so that a double tap acts once. */
  run(input: Input): void;
  reset(): void;
  isRunning: boolean;
  error: Error | null;
}

/** Sends a write to the server. The local records include its result by the time `onSuccess` runs. */
export function useCommand<Input = void, Output = unknown>(
  send: (api: ApiClient, input: Input) => Promise<Output>,
  callbacks: { onSuccess?(output: Output, input: Input): unknown; onError?(error: Error, input: Input): unknown } = {},
): Command<Input> {
  const { api, session, sync } = useRuntime();
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    async mutationFn(input: Input) {
      const output = await send(api, input);
      if (session.store.getState().credentials) {
        await sync.pull();
      }
      return output;
    },
    ...callbacks,
    onSettled() {
      isRunningRef.current = false;
    },
  });

  return {
    run(input) {
      if (!isRunningRef.current) {
        isRunningRef.current = true;
        mutation.mutate(input);
      }
    },
    reset: mutation.reset,
    isRunning: mutation.isPending,
    error: mutation.error,
  };
}
