import createClient from 'openapi-fetch';

import {ApiError} from './ApiError.js';
import {stripHash} from '../color/hex.js';

export const PAGE_SIZE = 24;

function convertToApiError(error) {
  return new ApiError(
    error instanceof SyntaxError ? 'invalid_response' : 'network',
  );
}

async function readResponse(pendingRequest) {
  const {data, error, response} = await pendingRequest.catch(requestError => {
    throw convertToApiError(requestError);
  });
  if (!response.ok) {
    throw ApiError.fromResponse({
      status: response.status,
      body: error,
      retryAfter: response.headers.get('Retry-After'),
    });
  }
  return data;
}

// A proxy or a captive portal can reply 200 with JSON of its own.
function readList(body, fieldName) {
  if (!Array.isArray(body?.[fieldName])) {
    throw new ApiError('invalid_response');
  }
  return body[fieldName];
}

function parseJsonBody(body) {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

function joinFilter(slugs) {
  return slugs.length > 0 ? slugs.join(',') : undefined;
}

/** Every method takes its parameters and an `AbortSignal`, and rejects with an `ApiError`. */
export function createApiClient({apiUrl, getInstallId, fetch, uploadPhoto}) {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({baseUrl, fetch});
  const createHeaders = () => ({'X-Install-Id': getInstallId()});

  const sendGet = (path, query, signal) =>
    readResponse(
      client.GET(path, {params: {query}, headers: createHeaders(), signal}),
    );
  const sendPost = (path, body, signal) =>
    readResponse(client.POST(path, {body, headers: createHeaders(), signal}));

  return {
    async searchProducts({colors, filters, page}, signal) {
      const query = {
        colors: colors.map(stripHash).join(','),
        page,
        limit: PAGE_SIZE,
        retailers: joinFilter(filters.retailers),
        categories: joinFilter(filters.categories),
        department:
          filters.department === 'everyone' ? undefined : filters.department,
      };
      return readList(await sendGet('/products', query, signal), 'sections');
    },

    async listFilterOptions(_parameters, signal) {
      const [retailersBody, categoriesBody] = await Promise.all([
        sendGet('/retailers', {}, signal),
        sendGet('/categories', {}, signal),
      ]);
      return {
        retailers: readList(retailersBody, 'retailers'),
        categories: readList(categoriesBody, 'categories'),
      };
    },

    async analyzePhoto({photo, onProgress}, signal) {
      const response = await uploadPhoto({
        url: `${baseUrl}/analysis`,
        headers: createHeaders(),
        photo,
        onProgress,
        signal,
      }).catch(error => {
        throw convertToApiError(error);
      });
      const body = parseJsonBody(response.body);
      if (response.status !== 200 || body === undefined) {
        throw ApiError.fromResponse({...response, body});
      }
      return body;
    },

    createPalette: (swatches, signal) =>
      sendPost('/palettes', swatches, signal),

    sendFeedback: ({id, text}, signal) =>
      sendPost('/feedback', {id, text}, signal),
  };
}
