export const EMPTY_PROFILES_TEXT = {
  title: 'No saved palettes yet',
  message: 'Find the colors that suit you or a friend, and keep them here.',
};
