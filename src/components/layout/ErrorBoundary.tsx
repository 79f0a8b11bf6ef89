import { Component, type ReactNode } from 'react';

import { StateMessage } from '@/components/common/StateMessage';
import { getDeviceServices } from '@/services/device/deviceServices';
import { queryClient } from '@/services/query/queryClient';

import { Background } from './Screen';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Resets state that may have caused the error. */
  onRetry?: () => void;
}

/** Reports an error thrown while rendering, and offers to render the children again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error) {
    getDeviceServices().crashReporter.reportError(error);
  }

  private retryRender = () => {
    // A damaged reply restored from storage would fail in the same way again.
    queryClient.clear();
    this.props.onRetry?.();
    this.setState({ hasFailed: false });
  };

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Background>
        <StateMessage
          icon="error-outline"
          color="loss"
          title="Something went wrong"
          message="This screen could not be shown. Your orders and positions are not affected."
          action={{ label: 'Retry', onPress: this.retryRender }}
        />
      </Background>
    );
  }
}
