import { Component } from 'react';

/** Renders `<Fallback onRetry />` in place of children that throw, and calls `onError(error)`. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      children
    );
  }
}
