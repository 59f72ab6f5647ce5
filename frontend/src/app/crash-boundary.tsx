import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { eraseCache } from '@/api/persisted-cache';
import { EmptyState, Screen } from '@/components';
import { device } from '@/device/current';
import { t } from '@/i18n';

interface State {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    device().crashReports.capture(error);
  }

  /** The cache goes first, in case it holds what caused the crash. */
  startAgain = (): void => {
    void eraseCache().finally(() => this.setState({ hasCrashed: false }));
  };

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t('shell.crashed.title')}
          message={t('shell.crashed.body')}
          action={{ label: t('shell.crashed.restart'), onPress: this.startAgain }}
        />
      </Screen>
    );
  }
}
