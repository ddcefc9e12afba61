export const PRIVACY_NOTES = [
  'There is no account. Your palettes, history and settings stay on this device.',
  'A photo sent for analysis is read once and never stored. A photo you pick a color from never leaves this device.',
  'Searches and feedback carry a random id for this install, not your name.',
];
