import { Component } from 'react';

import CrashScreen from './CrashScreen';

/** Reports a render error. Recovery remounts `children`, which resets the navigation state. */
class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  handleRecover = () => this.setState({ hasCrashed: false });

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRecover={this.handleRecover} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
