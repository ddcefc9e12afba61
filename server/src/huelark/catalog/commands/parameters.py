"""The options that several commands share, each validated once."""

import re
from pathlib import Path
from typing import Annotated

import httpx
import typer

from huelark.catalog.downloads.redaction import redact_url
from huelark.catalog.feeds.urls import is_http_url
from huelark.products.taxonomy import Category, Department

MAX_SLUG_LENGTH = 64
MAX_NAME_LENGTH = 80


def parse_slug(value: str) -> str:
    if len(value) > MAX_SLUG_LENGTH or not re.fullmatch(r"[a-z0-9]+([-_][a-z0-9]+)*", value):
        raise typer.BadParameter(
            f"{value!r} must be at most {MAX_SLUG_LENGTH} lower-case letters, digits and hyphens."
        )
    return value


def parse_name(value: str) -> str:
    if not 0 < len(value.strip()) <= MAX_NAME_LENGTH:
        raise typer.BadParameter(f"{value!r} must have 1 to {MAX_NAME_LENGTH} characters.")
    return value.strip()


def parse_currency(value: str) -> str:
    if not re.fullmatch(r"[A-Za-z]{3}", value):
        raise typer.BadParameter(f"{value!r} is not a three-letter ISO 4217 code, such as USD.")
    return value.upper()


def parse_source(value: str) -> str:
    if "://" in value:
        return str(_parse_http_url(value))
    path = Path(value).expanduser()
    if not path.is_file():
        # The value is not printed, because it may be a URL with a key and without its scheme.
        raise typer.BadParameter(
            "It is neither a file nor an http or https URL. "
            f"A relative path starts at {Path.cwd()}."
        )
    # The worker has another working directory.
    return str(path.absolute())


def parse_feed_path(value: str) -> Path:
    if "://" in value:
        raise typer.BadParameter(f"{redact_url(value)!r} is a URL. Download it to a file first.")
    return Path(value)


def parse_site_url(value: str) -> str:
    """End the path with "/", so that a relative link is appended to all of it."""
    url = _parse_http_url(value)
    return str(url.copy_with(path=url.path.rstrip("/") + "/", query=None, fragment=None))


def _parse_http_url(value: str) -> httpx.URL:
    error = typer.BadParameter(f"{redact_url(value)!r} is not a valid http or https URL.")
    if not is_http_url(value.strip()):
        raise error
    try:
        return httpx.URL(value.strip())
    except (httpx.InvalidURL, UnicodeError):
        raise error from None


NAME_OPTION = typer.Option(
    "--name", parser=parse_name, metavar="NAME", help="The name that shoppers see."
)
FORMAT_OPTION = typer.Option("--format", case_sensitive=False, help="The feed's format.")
SOURCE_OPTION = typer.Option(
    "--source", parser=parse_source, metavar="URL_OR_PATH", help="The feed, or the store's URL."
)

SlugArgument = Annotated[
    str, typer.Argument(parser=parse_slug, metavar="SLUG", help="The retailer's identifier.")
]
CurrencyOption = Annotated[
    str | None,
    typer.Option(parser=parse_currency, metavar="CODE", help="For prices that name no currency."),
]
SiteUrlOption = Annotated[
    str | None,
    typer.Option(parser=parse_site_url, metavar="URL", help="The base of relative links."),
]
DefaultCategoryOption = Annotated[
    Category | None, typer.Option(help="For products whose feed gives no category.")
]
DefaultDepartmentOption = Annotated[
    Department | None, typer.Option(help="For products whose feed gives no department.")
]
