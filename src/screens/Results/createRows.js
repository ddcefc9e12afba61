const COLUMN_COUNT = 2;

function createProductRows(products) {
  const rows = [];
  for (let index = 0; index < products.length; index += COLUMN_COUNT) {
    rows.push({
      type: 'products',
      products: products.slice(index, index + COLUMN_COUNT),
    });
  }
  return rows;
}

function createBodyRows(section, isPalette) {
  const {status, products, hasMore, pagingStatus, pagingErrorCode} = section;
  if (status === 'loading') {
    return [{type: 'skeleton', rowCount: isPalette ? 2 : 3}];
  }
  if (status === 'failed') {
    return [{type: 'sectionError'}];
  }
  if (products.length === 0) {
    return [{type: 'noProducts', isCompact: isPalette}];
  }

  const rows = createProductRows(products);
  if (hasMore) {
    // A single color pages on scroll alone, so it needs a button only to retry.
    const hasButton = isPalette || pagingStatus === 'failed';
    rows.push(
      hasButton
        ? {type: 'more', pagingStatus, pagingErrorCode}
        : {type: 'skeleton', rowCount: 1},
    );
  }
  return rows;
}

function createSectionRows(section, isPalette) {
  const rows = [{type: 'heading'}, ...createBodyRows(section, isPalette)];
  if (!isPalette && rows.at(-1).type !== 'skeleton') {
    rows.push({type: 'scheme'});
  }
  return rows.map((row, index) => ({
    ...row,
    colorHex: section.colorHex,
    key: `${section.colorHex}/${index}/${row.type}`,
  }));
}

/** Flattens core's `selectSections` into the typed rows that `ResultsRow` draws. */
export function createRows(sections) {
  if (sections.every(section => section.status === 'failed')) {
    return [{type: 'error', key: 'error'}];
  }
  const isPalette = sections.length > 1;
  return sections.flatMap(section => createSectionRows(section, isPalette));
}
