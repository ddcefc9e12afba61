import {selectIsStoreReady} from '@huelark/core/storage/slice';
import {useSelector} from 'react-redux';
import {Route, Switch} from 'wouter';

import ToastProvider from './components/ToastProvider';
import ErrorBoundary from './layout/ErrorBoundary';
import Layout from './layout/Layout';
import useRouteColors from './navigation/useRouteColors';
import AnalyzePage from './pages/Analyze/AnalyzePage';
import HistoryPage from './pages/History/HistoryPage';
import NotFoundPage from './pages/NotFound/NotFoundPage';
import PickColorPage from './pages/PickColor/PickColorPage';
import ProfilesPage from './pages/Profiles/ProfilesPage';
import ResultsPage from './pages/Results/ResultsPage';
import SettingsPage from './pages/Settings/SettingsPage';
import StartPage from './pages/Start/StartPage';

export default function App() {
  const isStoreReady = useSelector(selectIsStoreReady);
  const routeColors = useRouteColors();

  if (!isStoreReady) {
    return null;
  }

  return (
    <ErrorBoundary>
      <ToastProvider>
        <Layout>
          <Switch>
            <Route component={StartPage} path="/" />
            <Route component={PickColorPage} path="/pick" />
            <Route component={AnalyzePage} path="/analyze" />
            <Route component={ProfilesPage} path="/profiles" />
            <Route component={HistoryPage} path="/history" />
            <Route component={SettingsPage} path="/settings" />
            <Route>
              {routeColors ? (
                <ResultsPage colors={routeColors} />
              ) : (
                <NotFoundPage />
              )}
            </Route>
          </Switch>
        </Layout>
      </ToastProvider>
    </ErrorBoundary>
  );
}
