import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component} from 'react';

import StateMessage from './StateMessage';
import {ServicesContext} from '../services/ServicesContext';
import {drawingColors} from '../theme/theme';

/** Reports a rendering error and offers to mount `children` again. */
export default class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  state = {hasError: false};

  componentDidCatch(error) {
    this.context.crashReporter.recordError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <StateMessage
        actionLabel="Try again"
        colorHexes={drawingColors.muted}
        icon={TriangleAlert}
        message="Huelark hit a problem. Your palettes and history are safe."
        onAction={() => this.setState({hasError: false})}
        title="Something went wrong"
      />
    );
  }
}
