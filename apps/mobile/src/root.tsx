import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { startRuntime, type Runtime } from './data/runtime';
import { RuntimeContext } from './data/use-runtime';
import type { DeviceServices } from './device/device-services';
import { AppErrorScreen } from './features/navigation/app-error-screen';
import { initializeTranslations } from './i18n/translations';

interface RootProps {
  services: DeviceServices;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

async function startApp(services: DeviceServices): Promise<Runtime | 'failed'> {
  try {
    await initializeTranslations(services);
    return await startRuntime(services);
  } catch (error) {
    services.monitoring.captureError(error);
    return 'failed';
  }
}

function App({ services, routes, onRestart }: RootProps & { onRestart(): void }): ReactNode {
  const [runtime, setRuntime] = useState<Runtime | 'starting' | 'failed'>('starting');

  useEffect(() => {
    const startup = startApp(services);
    startup.then(setRuntime);
    return () => void startup.then((result) => result !== 'failed' && result.stop());
  }, [services]);

  if (runtime === 'starting') {
    return null;
  }
  if (runtime === 'failed') {
    return <AppErrorScreen kind="startupError" onRetry={onRestart} />;
  }
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <ExpoRoot context={routes} />
      </QueryClientProvider>
    </RuntimeContext>
  );
}

export function Root(props: RootProps): ReactNode {
  const [restartCount, setRestartCount] = useState(0);
  return <App key={restartCount} {...props} onRestart={() => setRestartCount(restartCount + 1)} />;
}
