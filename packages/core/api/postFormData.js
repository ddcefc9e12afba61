/**
 * Posts `formData` with XMLHttpRequest, because `fetch` reports no upload progress.
 *
 * @returns {Promise<{status: number, body: string, retryAfter: string | null}>}
 */
export function postFormData({url, formData, headers, signal, onProgress}) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }

    // React Native emits only `progress` on `upload`, never `load`.
    request.upload.onprogress = ({loaded, total}) => {
      if (total > 0) {
        onProgress(loaded / total);
      }
    };
    request.onload = () =>
      resolve({
        status: request.status,
        body: request.responseText,
        retryAfter: request.getResponseHeader('Retry-After'),
      });
    request.onerror = () => reject(new Error('Upload failed: network error'));
    request.ontimeout = () => reject(new Error('Upload failed: timeout'));
    request.onabort = () => reject(new Error('Upload aborted'));
    signal.addEventListener('abort', () => request.abort());

    request.send(formData);
  });
}
