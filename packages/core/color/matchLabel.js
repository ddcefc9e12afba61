// A CIEDE2000 difference of about 2 is barely visible side by side; the search stops at 12.
const MATCH_LEVELS = [
  {maxDeltaE: 2, label: 'Closest'},
  {maxDeltaE: 5, label: 'Very close'},
  {maxDeltaE: 8, label: 'Close'},
  {maxDeltaE: Infinity, label: 'Similar'},
];

export function getMatchLabel(deltaE) {
  return MATCH_LEVELS.find(level => deltaE <= level.maxDeltaE).label;
}
