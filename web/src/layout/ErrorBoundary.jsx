import {TriangleAlert} from 'lucide-react';
import {Component} from 'react';

import Button from '../components/Button';
import StateMessage from '../components/StateMessage';

// React has no hook for catching render errors.
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <main>
        <StateMessage
          heading="h1"
          icon={TriangleAlert}
          isError
          message="Your palettes and history are safe."
          title="Something went wrong">
          <Button onClick={() => location.assign('/')}>Start again</Button>
        </StateMessage>
      </main>
    );
  }
}
