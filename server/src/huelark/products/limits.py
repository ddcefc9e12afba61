"""The limits of a search, which are part of the API."""

MAX_DELTA_E = 12.0
MAX_COLOR_COUNT = 12
DEFAULT_PAGE_SIZE = 24
MAX_PAGE_SIZE = 100
MAX_PAGE_DEPTH = 2400
"""A page must start within this many products of a color."""
