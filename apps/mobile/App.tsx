import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { TouchHost } from '@/components/layout/hosts';
import { SystemLookProvider } from '@/components/layout/SystemLookProvider';
import { ServicesProvider } from '@/components/session/ServicesProvider';
import { ConfirmHost } from '@/components/ui/ConfirmHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { Navigation } from '@/navigation/Navigation';

export function App() {
  return (
    <SystemLookProvider>
      <CrashBoundary>
        <TouchHost>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ServicesProvider>
              <Navigation />
              <ToastHost />
              <ConfirmHost />
            </ServicesProvider>
          </SafeAreaProvider>
        </TouchHost>
      </CrashBoundary>
    </SystemLookProvider>
  );
}
