import { useFonts } from 'expo-font';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Provider as ReduxProvider } from 'react-redux';

import { RuntimeContext } from '@/screens/contexts/RuntimeContext';
import type { Runtime } from '@/services/createRuntime';
import type { LoadedRuntime } from '@/services/loadRuntime';
import { getErrorMessage } from '@/services/serviceErrors';
import { NewerSchemaError } from '@/services/storage/migrateSchema';
import { translate } from '@/src/i18n/translate';

import { ICON_FONTS } from './AppIcon';
import { StartupFailure, StartupProgress } from './StartupScreens';

type LoadState =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'loaded'; runtime: LoadedRuntime };

/** Renders `children` once the library has loaded. A failed load shows a retry screen, never an empty library. */
export function RuntimeGate({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(ICON_FONTS);
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    runtime.loadLibrary().then(
      (loadedRuntime) => setState({ status: 'loaded', runtime: loadedRuntime }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [isLoading, runtime]);

  if (state.status === 'failed') {
    const failure = state.error instanceof NewerSchemaError ? 'newerData' : 'loadFailed';
    return (
      <StartupFailure
        title={translate(`startup.${failure}Title`)}
        body={translate(`startup.${failure}Body`, { cause: getErrorMessage(state.error) })}
        onRetry={() => setState({ status: 'loading' })}
      />
    );
  }
  if (state.status === 'loading' || !(areFontsLoaded || fontError)) return <StartupProgress />;
  return (
    <RuntimeContext value={state.runtime}>
      <ReduxProvider store={state.runtime.store.reduxStore}>{children}</ReduxProvider>
    </RuntimeContext>
  );
}
