import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '../../shared/ui';

function RecoveryScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('app.renderError.title')}
        message={t('app.renderError.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}

/** Retry mounts the children again, from the first tab, and they offer any draft. */
export class RenderErrorBoundary extends Component<
  PropsWithChildren,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        onRetry={() => {
          this.setState({ hasError: false });
        }}
      />
    );
  }
}
