from enum import StrEnum
from textwrap import indent
from typing import Annotated

import typer

from huelark.catalog import repository
from huelark.catalog.commands.output import describe_job, exit_on_error, format_count
from huelark.catalog.commands.parameters import (
    FORMAT_OPTION,
    NAME_OPTION,
    SOURCE_OPTION,
    CurrencyOption,
    DefaultCategoryOption,
    DefaultDepartmentOption,
    SiteUrlOption,
    SlugArgument,
)
from huelark.catalog.downloads.redaction import redact_url
from huelark.catalog.errors import CatalogError
from huelark.catalog.feeds.reader import validate_feed_options
from huelark.catalog.feeds.records import FeedFormat, FeedOptions
from huelark.catalog.feeds.urls import is_http_url
from huelark.catalog.locks import lock_retailer_for_transaction
from huelark.catalog.models import Retailer
from huelark.database import create_session


class OptionalSetting(StrEnum):
    """Maps an attribute of Retailer, in upper case, to the name of its option."""

    CURRENCY = "currency"
    SITE_URL = "site-url"
    DEFAULT_CATEGORY = "default-category"
    DEFAULT_DEPARTMENT = "default-department"


@exit_on_error()
def add_retailer(
    slug: SlugArgument,
    name: Annotated[str, NAME_OPTION],
    feed_format: Annotated[FeedFormat, FORMAT_OPTION],
    source: Annotated[str, SOURCE_OPTION],
    currency: CurrencyOption = None,
    site_url: SiteUrlOption = None,
    default_category: DefaultCategoryOption = None,
    default_department: DefaultDepartmentOption = None,
) -> None:
    """Add a retailer. Its products appear after its first sync."""
    retailer = Retailer(
        slug=slug,
        name=name,
        feed_format=feed_format,
        feed_source=source,
        currency=currency,
        site_url=site_url,
        default_category=default_category,
        default_department=default_department,
    )
    _validate_retailer(retailer)
    with create_session() as session:
        if repository.find_retailer(session, slug):
            raise CatalogError(f"Retailer {slug!r} exists. Use `huelark retailers update`.")
        session.add(retailer)
        session.commit()
    typer.echo(f"Added {slug}. Next: huelark catalog sync {slug}")


@exit_on_error()
def update_retailer(
    slug: SlugArgument,
    name: Annotated[str | None, NAME_OPTION] = None,
    feed_format: Annotated[FeedFormat | None, FORMAT_OPTION] = None,
    source: Annotated[str | None, SOURCE_OPTION] = None,
    currency: CurrencyOption = None,
    site_url: SiteUrlOption = None,
    default_category: DefaultCategoryOption = None,
    default_department: DefaultDepartmentOption = None,
    unset: Annotated[
        list[OptionalSetting] | None, typer.Option(help="A setting to remove. Can be repeated.")
    ] = None,
) -> None:
    """Change the given settings, keeping the products and their measured colors."""
    with create_session() as session:
        retailer = repository.get_retailer(session, slug)
        for setting in unset or []:
            setattr(retailer, setting.name.lower(), None)
        retailer.name = name or retailer.name
        retailer.feed_format = feed_format or retailer.feed_format
        retailer.feed_source = source or retailer.feed_source
        retailer.currency = currency or retailer.currency
        retailer.site_url = site_url or retailer.site_url
        retailer.default_category = default_category or retailer.default_category
        retailer.default_department = default_department or retailer.default_department
        _validate_retailer(retailer)
        session.commit()
    typer.echo(f"Updated {slug}. Feed settings apply from its next sync.")


@exit_on_error()
def list_retailers() -> None:
    """List the retailers, each with the outcome of its last sync."""
    with create_session() as session:
        repository.fail_interrupted_jobs(session)
        session.commit()
        retailers = repository.list_retailers(session)
        if not retailers:
            typer.echo("No retailers. Add one with `huelark retailers add`.")
        for retailer in retailers:
            product_count = repository.count_products(session, retailer.id)
            typer.echo(
                f"{retailer.slug}: {retailer.name}, {format_count(product_count, 'product')}"
            )
            typer.echo(f"  {_describe_feed(retailer)}")
            if job := repository.find_latest_job(session, retailer.id):
                outcome = "\n".join(describe_job(job))
                typer.echo(indent(f"{job.created_at:%Y-%m-%d %H:%M %Z} {outcome}", "  "))
            else:
                typer.echo("  Never synced")


@exit_on_error()
def remove_retailer(slug: SlugArgument) -> None:
    """Delete a retailer with its products, measured colors and jobs."""
    with create_session() as session:
        retailer = repository.get_retailer(session, slug)
        lock_retailer_for_transaction(session, retailer.id)
        product_count = repository.count_products(session, retailer.id)
        session.delete(retailer)
        session.commit()
    typer.echo(f"Removed {slug} and its {format_count(product_count, 'product')}.")


def _describe_feed(retailer: Retailer) -> str:
    words = [retailer.feed_format.value, redact_url(retailer.feed_source or "no source")]
    for setting in OptionalSetting:
        if value := getattr(retailer, setting.name.lower()):
            words.append(f"--{setting} {redact_url(value)}")
    return " ".join(words)


def _validate_retailer(retailer: Retailer) -> None:
    # A storefront's address gives the site URL, and its response can give the currency.
    if retailer.feed_format is FeedFormat.SHOPIFY and is_http_url(retailer.feed_source or ""):
        return
    validate_feed_options(retailer.feed_format, FeedOptions(retailer.currency, retailer.site_url))
