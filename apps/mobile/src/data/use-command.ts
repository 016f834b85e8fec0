import type { ApiClient } from '@rental/contract';
import { useMutation } from '@tanstack/react-query';
import { useNavigation, useRoute } from 'expo-router';
import { useRef } from 'react';
import { useRuntime } from './use-runtime';

export interface Command<Input> {
  /** Does nothing while an earlier call is running, so that a double tap acts once. */
  run(input: Input): void;
  reset(): void;
  isRunning: boolean;
  error: Error | null;
}

/** Returns a function that tells whether the calling component's screen is still in its navigator. */
function useIsScreenOpen(): () => boolean {
  const navigation = useNavigation();
  const { key } = useRoute();
  return () => Boolean(navigation.getState()?.routes.some((route) => route.key === key));
}

/**
 * Sends a write to the server. The local records include its result by the time `onSuccess` runs. If the user has
 * closed the screen by then, `onSuccess` does not run, because its navigation would act on another screen.
 */
export function useCommand<Input = void, Output = unknown>(
  send: (api: ApiClient, input: Input) => Promise<Output>,
  callbacks: { onSuccess?(output: Output, input: Input): unknown; onError?(error: Error, input: Input): unknown } = {},
): Command<Input> {
  const { api, session, sync } = useRuntime();
  const isScreenOpen = useIsScreenOpen();
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    async mutationFn(input: Input) {
      const output = await send(api, input);
      if (session.store.getState().credentials) {
        await sync.pull();
      }
      return output;
    },
    onSuccess: (output, input) => isScreenOpen() && callbacks.onSuccess?.(output, input),
    onError: callbacks.onError,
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
