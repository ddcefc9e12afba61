import configPlugins from 'expo/config-plugins.js';

import {readText} from './repository.mjs';

/** Parses strictly, into xml2js's shape: attributes under `$`, children in arrays. */
export async function readXml(relativePath) {
  try {
    return await configPlugins.XML.parseXMLAsync(readText(relativePath));
  } catch (error) {
    throw new Error(`${relativePath} is not well-formed: ${error.message}`, {
      cause: error,
    });
  }
}
