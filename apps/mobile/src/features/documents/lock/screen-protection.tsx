import { createContext, use, useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useServices } from '../../../data/use-runtime';

interface ProtectionState {
  isEnabled: boolean;
  setViewCount: Dispatch<SetStateAction<number>>;
}

const ProtectionContext = createContext<ProtectionState>({ isEnabled: false, setViewCount: () => undefined });

/** Protection applies to the whole app, so it is enabled while at least one `ProtectedView` is mounted. */
export function ScreenProtectionProvider({ children }: { children: ReactNode }): ReactNode {
  const { screenProtection, monitoring } = useServices();
  const [viewCount, setViewCount] = useState(0);
  const [isEnabled, setIsEnabled] = useState(false);
  const isNeeded = viewCount > 0;

  useEffect(() => {
    if (!isNeeded) {
      return undefined;
    }
    let isCurrent = true;
    // A failure is reported, and does not keep users from their documents.
    void screenProtection
      .enable()
      .catch(monitoring.captureError)
      .then(() => isCurrent && setIsEnabled(true));
    return () => {
      isCurrent = false;
      setIsEnabled(false);
      screenProtection.disable().catch(monitoring.captureError);
    };
  }, [isNeeded, screenProtection, monitoring]);

  return <ProtectionContext value={{ isEnabled, setViewCount }}>{children}</ProtectionContext>;
}

/**
 * Hides the app from screenshots and the app switcher, and only then renders `children`. Put it around a `Sheet`,
 * not inside: an Android modal is a window of its own, and copies the secure flag once, when it opens.
 */
export function ProtectedView({ children }: { children: ReactNode }): ReactNode {
  const { isEnabled, setViewCount } = use(ProtectionContext);
  useEffect(() => {
    setViewCount((viewCount) => viewCount + 1);
    return () => setViewCount((viewCount) => viewCount - 1);
  }, [setViewCount]);
  return isEnabled ? children : null;
}
