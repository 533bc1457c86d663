import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './ui/EmptyState';

function ScreenFailure({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.screenFailed')}
      message={t('common.screenFailedHint')}
      action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
    />
  );
}

/** A navigator's screen layout that keeps one screen's error from reaching the others. */
export function guardScreen({ children }: { children: ReactElement }) {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}
