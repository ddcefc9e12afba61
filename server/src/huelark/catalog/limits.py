"""Upper bounds on what an untrusted feed can consume. docs/retailers.md lists them."""

MIB = 1024 * 1024

MAX_FEED_BYTES = 2048 * MIB
MAX_DECOMPRESSED_BYTES = 8192 * MIB
MAX_FEED_PAGE_BYTES = 32 * MIB
MAX_IMAGE_BYTES = 20 * MIB
# One line of a delimited feed, or one of its cells.
MAX_LINE_LENGTH = 4 * MIB
# One XML item, with the bytes between it and the previous item.
MAX_XML_ITEM_BYTES = 4 * MIB

# URLs are indexed, and a PostgreSQL B-tree entry holds at most 2,704 bytes.
MAX_URL_BYTES = 2000
MAX_TEXT_LENGTH = 300
# Exclusive. It keeps an amount within the precision of the price column.
MAX_PRICE_AMOUNT = 1_000_000_000
