import {postFormData} from '@huelark/core/api/postFormData';

import {compressPhoto} from './photos';

function subscribeToEvents(eventNames, listener) {
  const controller = new AbortController();
  for (const eventName of eventNames) {
    window.addEventListener(eventName, listener, {signal: controller.signal});
  }
  return () => controller.abort();
}

/** The browser's implementation of the services that core's store needs. */
export const services = {
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
    subscribe: (key, listener) =>
      // A page in the back/forward cache gets no storage events, so it reads again on return.
      subscribeToEvents(['storage', 'pageshow'], event => {
        if (event.key === key || event.persisted) {
          listener(key);
        }
      }),
  },

  network: {
    subscribe(listener) {
      const reportState = () => listener(navigator.onLine);
      reportState();
      return subscribeToEvents(['online', 'offline'], reportState);
    },
  },

  images: {compressPhoto},

  files: {
    readPhoto: async photo => photo.blob,
    deleteFile: async uri => URL.revokeObjectURL(uri),
  },

  uploadPhoto({photo, ...request}) {
    const formData = new FormData();
    formData.append('photo', photo, 'photo.jpg');
    return postFormData({...request, formData});
  },

  crashReporter: {recordError: error => console.error(error)},
};
