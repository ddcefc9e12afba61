import {Component} from 'react';

/**
 * Passes a render error that the app did not catch to the global handler, which
 * redacts it. Without a boundary React Native bypasses that handler and raises a
 * native crash with the original message, which Crashlytics would upload.
 */
export default class FatalErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    ErrorUtils.getGlobalHandler()(error, true);
  }

  render() {
    return this.state.hasError ? null : this.props.children;
  }
}
