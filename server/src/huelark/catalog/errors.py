"""Catalog failures. Their messages contain no secrets, so they are stored and printed as is."""


class CatalogError(Exception):
    """A failure that the operator can act on."""


class FeedError(CatalogError):
    """The feed as a whole is unusable."""


class DownloadError(CatalogError):
    """A request failed, and repeating it would give the same result."""


class TransientDownloadError(DownloadError):
    """A request failed with a timeout, a connection error or a 5xx status."""


class RateLimitedError(TransientDownloadError):
    """The server answered 429."""

    def __init__(self, message: str, retry_after_seconds: float | None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds
