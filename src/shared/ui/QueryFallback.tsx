import { useNavigation } from '@react-navigation/native';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Illustration } from './Illustration';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Skeleton } from './Skeleton';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <EmptyState
      illustration={<Illustration icon={TriangleAlert} tone="danger" />}
      title={title}
      message={message}
    >
      <Button icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

function NotFoundState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<Illustration icon={FileQuestionMark} />}
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
    >
      <Button
        label={t('common.notFound.action')}
        onPress={() => {
          navigation.goBack();
        }}
      />
    </EmptyState>
  );
}

interface QueryFallbackProps {
  query: { isPending: boolean; isError: boolean; refetch: () => unknown };
}

/** Replaces content whose query is loading, has failed or found no record. */
export function QueryFallback({ query }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <ErrorState
        title={t('common.readError.title')}
        message={t('common.readError.message')}
        onRetry={() => query.refetch()}
      />
    );
  }
  return query.isPending ? <Skeleton /> : <NotFoundState />;
}

/** `QueryFallback` as a whole pushed screen. */
export function QueryFallbackScreen({
  query,
  title,
}: QueryFallbackProps & { title?: string }) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryFallback query={query} />
    </Screen>
  );
}
