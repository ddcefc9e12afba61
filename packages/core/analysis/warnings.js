/** The server's warning codes. `swatchName` is the result field whose correction clears one. */
export const WARNINGS = {
  dim_light: {
    message: 'The photo is a little dark. Daylight gives a truer result.',
  },
  overexposed: {
    message: 'The photo is very bright. Step out of direct sun or flash.',
  },
  color_cast: {
    message: 'The light has a strong tint. Try again facing a window.',
  },
  black_and_white: {
    message: 'This photo has almost no color, so the result is a guess.',
  },
  hair_from_eyebrows: {
    message: 'We couldn’t read the hair color, so we used the eyebrows.',
    swatchName: 'hairHex',
  },
  eyes_not_visible: {
    message: 'We couldn’t see the eyes clearly, so we assumed brown.',
    swatchName: 'eyeHex',
  },
  skin_partly_covered: {
    message: 'Part of the face is covered, so we used the skin we could see.',
    swatchName: 'skinHex',
  },
};

/** Skips codes that a newer server may add. */
export function listWarningMessages(codes) {
  return codes.flatMap(code => WARNINGS[code]?.message ?? []);
}
