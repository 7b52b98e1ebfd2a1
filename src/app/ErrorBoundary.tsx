import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useColors } from '@/ui/theme/use-colors';

function ErrorScreen({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
      >
        <Button label={t('errors.crash.action')} onPress={onReset} />
      </EmptyState>
    </SafeAreaView>
  );
}

type ErrorBoundaryState = { hasError: boolean };

/** Resetting mounts the navigator again, at home. The store is outside the boundary and keeps its state. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorScreen onReset={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
