"""Commands that read local files and use neither the database nor the network."""

import csv
import json
import sys
from collections import Counter
from pathlib import Path
from typing import Annotated

import typer

from huelark.catalog.commands.output import exit_on_error, format_count
from huelark.catalog.commands.parameters import (
    FORMAT_OPTION,
    CurrencyOption,
    DefaultCategoryOption,
    DefaultDepartmentOption,
    SiteUrlOption,
    parse_feed_path,
)
from huelark.catalog.feeds.reader import read_feed
from huelark.catalog.feeds.records import FeedFormat, FeedOptions, Listing, SkippedRow
from huelark.products.taxonomy import Category


class SkipPrinter:
    def __init__(self) -> None:
        self.row_count = 0
        self.skipped_counts: Counter[str] = Counter()

    def record_rows(self, row_count: int) -> None:
        self.row_count += row_count

    def record_skip(self, row: SkippedRow) -> None:
        self.skipped_counts[row.reason] += 1
        print(f"Skipped {row}", file=sys.stderr)


@exit_on_error()
def check_feed(
    file: Annotated[
        Path,
        typer.Argument(parser=parse_feed_path, metavar="FILE", help="A feed: plain, gzip or ZIP."),
    ],
    feed_format: Annotated[FeedFormat, FORMAT_OPTION],
    currency: CurrencyOption = None,
    site_url: SiteUrlOption = None,
    default_category: DefaultCategoryOption = None,
    default_department: DefaultDepartmentOption = None,
) -> None:
    """Print a feed's products as JSON lines, and its skipped rows on stderr."""
    options = FeedOptions(currency, site_url, default_category, default_department)
    printer = SkipPrinter()
    with read_feed(file, feed_format, options, printer) as index:
        for colorway in index.iterate_colorways():
            print(_format_listing(colorway.listing))
        product_count = index.count_colorways()
        shared_image_count = sum(
            len(image.color_names) > 1 for image in index.iterate_pending_images()
        )

    skipped_count = printer.skipped_counts.total()
    merged_count = printer.row_count - product_count - skipped_count
    lines = [
        f"{format_count(printer.row_count, 'row')}: {format_count(product_count, 'product')}, "
        f"{merged_count:,} merged as other sizes, {skipped_count:,} skipped",
        *(f"  {reason}: {count:,}" for reason, count in sorted(printer.skipped_counts.items())),
    ]
    if shared_image_count:
        lines.append(
            f"Images that several colors share: {shared_image_count}. "
            "A sync keeps only the color that each one shows."
        )
    typer.echo("\n".join(lines), err=True)


def extract_colors(
    files: Annotated[list[Path], typer.Argument(help="Product images.")],
    category: Annotated[Category | None, typer.Option(help="The kind of product.")] = None,
) -> None:
    """Print the measured color of each product image as `file,#RRGGBB`."""
    # Imported here, so that the other commands start without OpenCV and SciPy.
    from huelark.catalog.image_color.extraction import extract_product_color
    from huelark.images.decoding import ImageTooLargeError, InvalidImageError

    writer = csv.writer(sys.stdout, lineterminator="\n")
    has_failures = False
    for file in files:
        try:
            writer.writerow([file, extract_product_color(file.read_bytes(), category=category)])
        except (OSError, InvalidImageError, ImageTooLargeError) as error:
            typer.echo(f"Error: {file}: {error}", err=True)
            has_failures = True
    if has_failures:
        raise typer.Exit(1)


def _format_listing(listing: Listing) -> str:
    product = {
        "title": listing.title,
        "priceAmount": float(listing.price_amount),
        "currency": listing.currency,
        "imageUrl": listing.image_url,
        "productUrl": listing.product_url,
        "category": listing.category,
        "department": listing.department,
        "colorName": listing.color_name or None,
    }
    return json.dumps(product)
