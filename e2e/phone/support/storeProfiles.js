import {STORED_FORMATS} from '@huelark/core/storage/formats';
import {serializeState} from '@huelark/core/storage/serialization';

/** Makes the next page load start with `profiles` saved. */
export function storeProfiles(page, profiles) {
  return page.addInitScript(
    text => {
      localStorage['huelark/state/profiles'] ??= text;
    },
    serializeState(STORED_FORMATS.profiles, {items: profiles}),
  );
}
