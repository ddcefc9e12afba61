"""Keeps the secrets in feed URLs out of logs, job records and terminals."""

import logging
import re

# The credentials are matched greedily because a password can contain an unescaped "@".
URL_PATTERN = re.compile(
    r"(?P<scheme>[a-z][a-z0-9+.-]*://)(?:[^/?#]*@)?(?P<host>[^/?#@]*)(?P<rest>.*)",
    re.IGNORECASE | re.DOTALL,
)
HOST_PATTERN = re.compile(r"([\w.-]+|\[[0-9a-fA-F:.]+\])(:[0-9]+)?")


def redact_url(url: str) -> str:
    """Keep only the scheme and host: Awin puts its key in the path, and others in the query.

    A file path is returned unchanged.
    """
    match = URL_PATTERN.fullmatch(url.strip())
    if match is None:
        return url
    if not HOST_PATTERN.fullmatch(match["host"]):
        # An unescaped "/" in a password makes the credentials look like the host.
        return f"{match['scheme']}..."
    return match["scheme"] + match["host"] + ("/..." if match["rest"].strip("/") else "")


def disable_request_logging() -> None:
    """httpx logs each URL at INFO, and httpcore logs redirect targets at DEBUG."""
    for logger_name in ("httpx", "httpcore"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
