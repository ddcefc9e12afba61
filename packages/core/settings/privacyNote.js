export const PRIVACY_NOTES = {
  account: {
    title: 'No account',
    text: 'Your palettes, history and settings are stored only on this device.',
  },
  photos: {
    title: 'No photos kept',
    text: 'A photo sent for analysis is read once and never stored. A photo you pick a color from never leaves this device.',
  },
  requests: {
    title: 'No name attached',
    text: 'Searches and feedback carry only a random id for this install.',
  },
};
