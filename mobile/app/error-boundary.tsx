import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Illustration } from '@/components/art';
import { Button, EmptyState, Screen, Text } from '@/components/ui';

export function ErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('actions.retry')} onPress={onRetry} />}>
      <EmptyState
        art={<Illustration name="scene-error" size={180} />}
        level={1}
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Text variant="caption" color="inkHint" className="text-center" selectable>
          {String(error)}
        </Text>
      </EmptyState>
    </Screen>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { failure?: { error: unknown } }> {
  override state: { failure?: { error: unknown } } = {};

  static getDerivedStateFromError(error: unknown) {
    return { failure: { error } };
  }

  override render() {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return <ErrorScreen error={failure.error} onRetry={() => this.setState({ failure: undefined })} />;
  }
}
