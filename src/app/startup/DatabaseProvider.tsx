import { QueryClientProvider } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  NewerDatabaseVersionError,
  type Repository,
} from '../../shared/ports/repository';
import { createQueryClient } from '../../shared/query';
import { RepositoryContext, useServices } from '../../shared/services';
import { ErrorState, Screen, Skeleton } from '../../shared/ui';

type DatabaseState =
  | { status: 'opening' }
  | { status: 'open'; repository: Repository }
  | { status: 'failed' | 'newerVersion' };

const ERROR_KEYS = {
  failed: { title: 'app.openError.title', message: 'app.openError.message' },
  newerVersion: {
    title: 'app.newerDatabase.title',
    message: 'app.newerDatabase.message',
  },
} as const;

/** Renders its children once the database is open, and an error screen if it cannot be. */
export function DatabaseProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [state, setState] = useState<DatabaseState>({ status: 'opening' });

  const openDatabase = useCallback(() => {
    services.openRepository().then(
      repository => {
        setState({ status: 'open', repository });
      },
      (error: unknown) => {
        const isNewer = error instanceof NewerDatabaseVersionError;
        setState({ status: isNewer ? 'newerVersion' : 'failed' });
      },
    );
  }, [services]);

  useEffect(openDatabase, [openDatabase]);

  if (state.status === 'open') {
    return (
      <RepositoryContext value={state.repository}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </RepositoryContext>
    );
  }
  return (
    <Screen>
      {state.status === 'opening' ? (
        <Skeleton />
      ) : (
        <ErrorState
          title={t(ERROR_KEYS[state.status].title)}
          message={t(ERROR_KEYS[state.status].message)}
          onRetry={() => {
            setState({ status: 'opening' });
            openDatabase();
          }}
        />
      )}
    </Screen>
  );
}
