"""Downloads from untrusted hosts, with size and time limits, retries and a per-host limit."""

import time
from collections.abc import Callable
from dataclasses import dataclass, field
from importlib.metadata import version
from threading import BoundedSemaphore
from typing import IO

import httpcore
import httpx
from tenacity import RetryCallState, Retrying, retry_if_exception_type

from huelark.catalog.downloads.redaction import disable_request_logging, redact_url
from huelark.catalog.downloads.transport import (
    AddressPolicy,
    GuardedTransport,
    Resolver,
    is_public_address,
    resolve_host,
)
from huelark.catalog.errors import DownloadError, RateLimitedError, TransientDownloadError
from huelark.config import Settings

SOCKET_TIMEOUT = httpx.Timeout(30, connect=10)
MAX_REDIRECT_COUNT = 5
MAX_REQUESTS_PER_HOST = 6
MAX_ATTEMPT_COUNT = 3
MAX_BACKOFF_SECONDS = 120
# After this many consecutive failed downloads, a host gets no more requests from the downloader.
MAX_HOST_FAILURE_COUNT = 20


@dataclass(frozen=True)
class DownloadLimits:
    max_byte_count: int
    # For one attempt, so that a server cannot block a worker by sending a byte at a time.
    timeout_seconds: float
    max_rate_limited_attempt_count: int


@dataclass
class HostState:
    semaphore: BoundedSemaphore = field(
        default_factory=lambda: BoundedSemaphore(MAX_REQUESTS_PER_HOST)
    )
    consecutive_failure_count: int = 0


class Downloader:
    """Serves one sync, from any number of threads."""

    def __init__(
        self,
        *,
        contact_url: str | None = None,
        is_address_allowed: AddressPolicy = is_public_address,
        resolver: Resolver = resolve_host,
        sleep: Callable[[float], None] = time.sleep,
    ) -> None:
        disable_request_logging()
        comment = f"product catalog sync; +{contact_url}" if contact_url else "product catalog sync"
        self._client = httpx.Client(
            transport=GuardedTransport(is_address_allowed, resolver),
            timeout=SOCKET_TIMEOUT,
            # httpx inflates a compressed response without a size limit.
            headers={
                "Accept-Encoding": "identity",
                "User-Agent": f"Huelark/{version('huelark')} ({comment})",
            },
        )
        self._hosts: dict[str, HostState] = {}
        self.sleep = sleep

    def close(self) -> None:
        self._client.close()

    def download(self, url: str, output: IO[bytes], limits: DownloadLimits) -> httpx.Response:
        """Replace the contents of `output` with the body, and return the closed response."""
        try:
            request = self._client.build_request("GET", url)
        except (httpx.InvalidURL, UnicodeError):
            raise DownloadError(f"{redact_url(url)} is not a valid URL.") from None

        host = self._get_host_state(request)
        if host.consecutive_failure_count >= MAX_HOST_FAILURE_COUNT:
            raise TransientDownloadError(
                f"{redact_url(url)} was not requested: the last {MAX_HOST_FAILURE_COUNT} "
                "downloads from its host failed."
            )
        retrying = Retrying(
            retry=retry_if_exception_type(TransientDownloadError),
            stop=lambda state: state.attempt_number >= _get_max_attempt_count(state, limits),
            wait=_compute_backoff_seconds,
            sleep=self.sleep,
            reraise=True,
        )
        try:
            response = retrying(self._follow_redirects, request, output, limits)
        except TransientDownloadError:
            host.consecutive_failure_count += 1
            raise
        host.consecutive_failure_count = 0
        return response

    def _get_host_state(self, request: httpx.Request) -> HostState:
        return self._hosts.setdefault(request.url.netloc.decode(), HostState())

    def _follow_redirects(
        self, request: httpx.Request, output: IO[bytes], limits: DownloadLimits
    ) -> httpx.Response:
        """httpx's own redirect handling reads each intermediate body without a size limit."""
        for _ in range(MAX_REDIRECT_COUNT + 1):
            with self._get_host_state(request).semaphore:
                response = self._send_request(request, output, limits)
            if response.next_request is None:
                return response
            request = response.next_request
        raise DownloadError(f"{_describe_request(request)} exceeds {MAX_REDIRECT_COUNT} redirects.")

    def _send_request(
        self, request: httpx.Request, output: IO[bytes], limits: DownloadLimits
    ) -> httpx.Response:
        target = _describe_request(request)
        if request.url.scheme not in ("http", "https"):
            raise DownloadError(f"{target} is not an http or https URL.")
        # Library messages are dropped where they can quote the URL or a response header.
        try:
            response = self._client.send(request, stream=True)
            try:
                if response.next_request is None:
                    _raise_for_status(response, target)
                    _copy_body(response, output, limits, target)
            finally:
                response.close()
        except httpcore.TimeoutException:
            raise TransientDownloadError(f"{target} timed out.") from None
        except httpcore.NetworkError as error:
            raise TransientDownloadError(f"{target} is unreachable: {error}.") from None
        except (httpcore.ProtocolError, httpx.HTTPError, httpx.InvalidURL, UnicodeError):
            raise TransientDownloadError(
                f"{target} sent a truncated or invalid response."
            ) from None
        return response


def create_downloader(settings: Settings) -> Downloader:
    return Downloader(
        contact_url=settings.public_url,
        is_address_allowed=lambda address: (
            settings.allow_private_feed_hosts or is_public_address(address)
        ),
    )


def _describe_request(request: httpx.Request) -> str:
    return redact_url(str(request.url))


def _raise_for_status(response: httpx.Response, target: str) -> None:
    status = response.status_code
    if status == httpx.codes.OK:
        return
    message = f"{target} answered HTTP {status} {httpx.codes.get_reason_phrase(status)}."
    if status == httpx.codes.TOO_MANY_REQUESTS:
        retry_after = response.headers.get("Retry-After", "")
        raise RateLimitedError(message, float(retry_after) if retry_after.isdecimal() else None)
    if response.is_server_error:
        raise TransientDownloadError(message)
    raise DownloadError(message)


def _copy_body(
    response: httpx.Response, output: IO[bytes], limits: DownloadLimits, target: str
) -> None:
    deadline = time.monotonic() + limits.timeout_seconds
    output.seek(0)
    output.truncate()
    for chunk in response.iter_raw():
        output.write(chunk)
        if output.tell() > limits.max_byte_count:
            raise DownloadError(f"{target} is larger than {limits.max_byte_count:,} bytes.")
        if time.monotonic() > deadline:
            raise TransientDownloadError(f"{target} took over {limits.timeout_seconds:g} seconds.")
    output.flush()


def _get_rate_limit_error(state: RetryCallState) -> RateLimitedError | None:
    error = state.outcome and state.outcome.exception()
    return error if isinstance(error, RateLimitedError) else None


def _get_max_attempt_count(state: RetryCallState, limits: DownloadLimits) -> int:
    is_rate_limited = _get_rate_limit_error(state) is not None
    return limits.max_rate_limited_attempt_count if is_rate_limited else MAX_ATTEMPT_COUNT


def _compute_backoff_seconds(state: RetryCallState) -> float:
    error = _get_rate_limit_error(state)
    retry_after_seconds = error.retry_after_seconds if error else None
    return min(retry_after_seconds or 2.0 ** (state.attempt_number - 1), MAX_BACKOFF_SECONDS)
