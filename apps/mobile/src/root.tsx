import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { startRuntime, type Runtime } from './data/runtime';
import { RuntimeContext } from './data/use-runtime';
import type { DeviceServices } from './device/device-services';
import { StartupErrorScreen } from './features/navigation/startup-error-screen';
import { initializeTranslations } from './i18n/translations';

interface RootProps {
  services: DeviceServices;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function Root({ services, routes }: RootProps): ReactNode {
  const [runtime, setRuntime] = useState<Runtime | 'starting' | 'failed'>('starting');

  useEffect(() => {
    const startup = initializeTranslations(services).then(() => startRuntime(services));
    startup.then(setRuntime, (error: unknown) => {
      services.monitoring.captureError(error);
      setRuntime('failed');
    });
    return () => void startup.then((startedRuntime) => startedRuntime.stop());
  }, [services]);

  if (runtime === 'starting') {
    return null;
  }
  if (runtime === 'failed') {
    return <StartupErrorScreen />;
  }
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <ExpoRoot context={routes} />
      </QueryClientProvider>
    </RuntimeContext>
  );
}
