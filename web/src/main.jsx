import '@fontsource-variable/inter';
import './theme/global.css';

import {createAppStore} from '@huelark/core/store/createAppStore';
import {StrictMode} from 'react';
import {createRoot} from 'react-dom/client';
import {Provider} from 'react-redux';

import App from './App';
import {services} from './services/services';
import {applyTokens} from './theme/applyTokens';

applyTokens(document.documentElement);

// In production the API serves this client, so both have one origin.
const apiUrl = import.meta.env.VITE_API_URL ?? location.origin;
const {store} = createAppStore({apiUrl, services});

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <Provider store={store}>
      <App />
    </Provider>
  </StrictMode>,
);
