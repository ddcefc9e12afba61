import {MAX_PROFILE_COUNT} from '@huelark/core/profiles/thunks';
import {createProfile} from '@huelark/core/testing/factories';

import {storeProfiles} from '../../phone/support/storeProfiles.js';

/** Makes the next page load start at the profile limit, with "Friend 1" and so on. */
export function storeMaxProfiles(page) {
  return storeProfiles(
    page,
    Array.from({length: MAX_PROFILE_COUNT}, (_, index) =>
      createProfile({id: `${index}`, label: `Friend ${index + 1}`}),
    ),
  );
}
