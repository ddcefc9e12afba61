export const DEPARTMENTS = [
  {slug: 'everyone', name: 'Everyone'},
  {slug: 'women', name: 'Women'},
  {slug: 'men', name: 'Men'},
  {slug: 'kids', name: 'Kids'},
];
