import {postFormData} from '@huelark/core/api/postFormData';

/**
 * Uploads a JPEG as the multipart field `photo`.
 *
 * A `{uri, name, type}` part works with React Native's XMLHttpRequest, which
 * `postFormData` uses. Expo's `fetch` throws on such a part.
 */
export function uploadPhoto({photo, ...request}) {
  const formData = new FormData();
  formData.append('photo', {
    uri: photo.uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
  return postFormData({...request, formData});
}
