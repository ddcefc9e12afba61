"""Turns the links of a feed into absolute URLs that a release build of the app can load."""

import re
from functools import lru_cache
from ipaddress import ip_address
from urllib.parse import quote, urljoin, urlsplit

from huelark.catalog.feeds.records import InvalidItemError, SkipReason
from huelark.catalog.limits import MAX_URL_BYTES

HTTP_ORIGIN_PATTERN = re.compile(r"https?://[^/?#]+", re.IGNORECASE)
SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*:", re.IGNORECASE)
# People omit the scheme in spreadsheets: "www.shop.example", "shop.example/dress".
HOST_PREFIX_PATTERN = re.compile(r"www\.|([\w-]+\.)+[a-z]{2,}/", re.IGNORECASE)
# Anything but printable ASCII, and the characters " < > \ of printable ASCII.
UNSAFE_CHARACTER_PATTERN = re.compile(r"[^!#-;=?-\[\]-~]")
LOCAL_HOST_SUFFIXES = (".localhost", ".local", ".internal", ".lan", ".home.arpa", ".test")


def is_http_url(text: str) -> bool:
    return HTTP_ORIGIN_PATTERN.match(text) is not None


def resolve_url(link: str, base_url: str | None, field_name: str) -> str:
    """Return `link` as an absolute ASCII URL, with https if its host is public."""
    try:
        url = link.strip().replace("&amp;", "&")
        match = HTTP_ORIGIN_PATTERN.match(url)
        if match is None:
            url = _join_url(url, base_url)
            match = HTTP_ORIGIN_PATTERN.match(url)
        if match is None:
            raise ValueError("it is not an http or https URL")
        origin = _normalize_origin(match[0])
        url = origin + UNSAFE_CHARACTER_PATTERN.sub(_quote_match, url[match.end() :])
        if len(url) > MAX_URL_BYTES:
            raise ValueError(f"it exceeds {MAX_URL_BYTES:,} bytes")
    except ValueError as error:
        # The link is omitted because affiliate links can contain keys.
        raise InvalidItemError(SkipReason.INVALID_URL, f"the {field_name}: {error}") from None
    return url


def _join_url(link: str, base_url: str | None) -> str:
    if SCHEME_PATTERN.match(link):
        return link
    if HOST_PREFIX_PATTERN.match(link):
        return f"https://{link}"
    if base_url:
        return urljoin(base_url, link)
    if link.startswith("//"):
        return f"https:{link}"
    raise ValueError("it is relative; pass --site-url")


def _quote_match(match: re.Match[str]) -> str:
    return quote(match[0])


@lru_cache(maxsize=1024)
def _normalize_origin(origin: str) -> str:
    """Drop any credentials, because product URLs are public."""
    try:
        parts = urlsplit(origin)
        host, port = (parts.hostname or "").encode("idna").decode(), parts.port
    except ValueError:
        raise ValueError("its host or port is invalid") from None
    if not re.fullmatch(r"[\w.:-]+", host):
        raise ValueError("its host or port is invalid")

    scheme = parts.scheme
    if scheme == "http" and _is_public_host(host):
        scheme, port = "https", None if port == 80 else port
    bracketed_host = f"[{host}]" if ":" in host else host
    return f"{scheme}://{bracketed_host}:{port}" if port else f"{scheme}://{bracketed_host}"


def _is_public_host(host: str) -> bool:
    try:
        return ip_address(host).is_global
    except ValueError:
        return "." in host and not host.endswith(LOCAL_HOST_SUFFIXES)
