import {createSharePath} from '@huelark/core/links/shareLink';

// A browser history entry carries the id of its search, so that Back, Forward and reload move
// the cursor instead of adding a search.
export function getSearchLocation(search) {
  return {href: createSharePath(search.colors), state: {searchId: search.id}};
}
