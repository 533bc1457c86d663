import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '@/hooks/useStore';
import { reportMapError } from '@/modules/packages/actions';
import { MapBackButton } from './MapBackButton';
import { EmptyState } from './ui/EmptyState';

function ScreenFailure({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  useEffect(() => void dispatch(reportMapError(error)), [dispatch, error]);
  return (
    <>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.screenFailed')}
        message={t('common.screenFailedHint')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
      {navigation.getState()?.type === 'stack' && navigation.canGoBack() && (
        <MapBackButton onPress={navigation.goBack} />
      )}
    </>
  );
}

/** A navigator's screen layout that keeps one screen's error from reaching the others. */
export function guardScreen({ children }: { children: ReactElement }) {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}
