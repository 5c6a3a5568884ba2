import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component } from 'react';
import { t } from '../../i18n/i18n.js';
import { TriangleAlertIcon } from '../icons.js';
import { FatalError } from './FatalError.js';

export class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FatalError
        icon={TriangleAlertIcon}
        title={t('errors.render.title')}
        detail={t('errors.render.detail')}
        button={{ label: t('common.tryAgain'), onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
