const STORE_DETAILS = [
  ['fennel-finch', 'Fennel & Finch', 'Dresses, knits and finishing touches'],
  ['northgate', 'Northgate', 'Menswear, made to last'],
  ['daybreak', 'Daybreak Supply', 'Everyday basics in every color'],
  ['little-tern', 'Little Tern', 'Clothes that keep up with kids'],
  ['lacquer-room', 'Lacquer Room', 'Color for nails, lips and cheeks'],
  ['bolt-bobbin', 'Bolt & Bobbin', 'Fabric and yarn for people who make'],
  ['hearthwell', 'Hearthwell', 'Soft things for every room'],
  ['kiln-lane', 'Kiln Lane', 'Small-batch stoneware'],
];

/** The fictional retailers. `format` and `feedPath` are what `huelark retailers add` needs. */
export const STORES = STORE_DETAILS.map(([slug, name, tagline]) => ({
  slug,
  name,
  tagline,
  domain: `${slug}.example`,
  format: 'google',
  feedPath: `/${slug}/feed.tsv`,
  // One feed has color names only, so that seeding also measures product images.
  hasHexColors: slug !== 'kiln-lane',
}));

export function findStore(slug) {
  return STORES.find(store => store.slug === slug);
}
