import AppProviders from './AppProviders';
import RootNavigator from './navigation/RootNavigator';

/**
 * @param {object} props
 * @param {object} props.services One adapter per platform capability.
 * @param {{apiUrl: string, webUrl: string, version: string}} props.config
 */
export default function App({services, config}) {
  return (
    <AppProviders config={config} services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
