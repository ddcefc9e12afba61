import json
from decimal import Decimal

import pytest

from huelark.catalog.errors import FeedError
from huelark.catalog.feeds.records import FeedFormat, Listing, SkipReason
from huelark.products.taxonomy import Category, Department
from tests.catalog.feed_files import (
    NO_OPTIONS,
    create_feed,
    create_row,
    create_shopify_product,
    load_fixture,
    read_feed_bytes,
)


def read_fixture(name, feed_format=FeedFormat.GOOGLE):
    return read_feed_bytes(load_fixture(name), feed_format)


def select_fields(contents, *names):
    return [tuple(getattr(listing, name) for name in names) for listing in contents.listings]


class TestGoogle:
    def test_reads_delimited_text(self):
        contents = read_fixture("google.tsv")

        assert select_fields(contents, "title", "color_name", "price_amount", "category") == [
            ("Wrap dress", "Red", 59, Category.CLOTHING),
            ("Wrap dress", "Navy", Decimal("44.50"), Category.CLOTHING),
            ("Café boots, lined", "Tan", 1600, Category.SHOES),
        ]

    def test_reads_rss(self):
        assert read_fixture("google_rss.xml").listings == [
            Listing(
                title="Salt & pepper dress",
                price_amount=Decimal(1299),
                currency="DKK",
                image_url="https://cdn.example/d-red.jpg",
                product_url="https://shop.example/d?c=red&s=1",
                category=Category.CLOTHING,
                department=Department.KIDS,
                color_name="Red",
            )
        ]

    def test_reads_atom(self):
        contents = read_fixture("google_atom.xml")

        assert select_fields(contents, "product_url", "currency", "category") == [
            ("https://shop.example/linen", "EUR", Category.FABRIC)
        ]

    def test_never_takes_the_shipping_price(self):
        assert read_fixture("google_rss.xml").skips == [("line 21", SkipReason.MISSING_PRICE)]

    @pytest.mark.parametrize(
        ("period", "expected_amount"),
        [
            ("2011-09-01T16:00-08:00/2011-09-03T16:00-08:00", 20),
            ("2011-09-01T16:00-0800/2999-01-01", 15),
            ("until Friday", 20),
        ],
    )
    def test_applies_a_sale_price_only_during_its_period(self, period, expected_amount):
        row = create_row("a", sale_price="15.00 USD", sale_price_effective_date=period)

        assert read_feed_bytes(create_feed(row)).listings[0].price_amount == expected_amount

    def test_reads_the_text_around_markup_in_a_title(self):
        feed = load_fixture("google_atom.xml").replace(b"Washed linen", b"Soft <b>new</b> linen")

        assert read_feed_bytes(feed).listings[0].title == "Soft new linen"

    def test_takes_the_first_of_several_product_types(self):
        product_types = (
            b"<g:product_type>Yarn</g:product_type><g:product_type>Sale</g:product_type>"
        )
        feed = load_fixture("google_rss.xml").replace(b"<item>", b"<item>" + product_types)

        assert read_feed_bytes(feed).listings[0].category is Category.YARN

    def test_refuses_xml_entity_declarations(self):
        feed = load_fixture("google_rss.xml").replace(
            b"<rss ", b'<!DOCTYPE rss [<!ENTITY brand "Acme">]><rss '
        )

        with pytest.raises(FeedError, match="declares XML entities"):
            read_feed_bytes(feed)


class TestShopify:
    def test_gives_each_shade_its_own_image_and_link(self):
        contents = read_fixture("shopify.json", FeedFormat.SHOPIFY)

        link = "https://shop.example/products/gel-shine?variant="
        assert select_fields(contents, "color_name", "image_url", "product_url")[:2] == [
            ("Oasis", "https://cdn.example/oasis.jpg", f"{link}11"),
            ("Ember", "https://cdn.example/ember.jpg", f"{link}12"),
        ]

    def test_collapses_sizes_that_have_their_own_images(self):
        contents = read_fixture("shopify.json", FeedFormat.SHOPIFY)

        assert select_fields(contents, "title", "price_amount")[2:] == [("Top coat", 6)]

    def test_prefers_a_size_with_its_own_image_to_a_cheaper_one(self):
        product = create_shopify_product(1) | {
            "options": [{"name": "Color"}, {"name": "Size"}],
            "images": [{"src": "/style.png"}, {"src": "/red.png", "variant_ids": [12]}],
            "variants": [
                {"id": 11, "option1": "Red", "option2": "S", "price": "5.00"},
                {"id": 12, "option1": "Red", "option2": "M", "price": "6.00"},
            ],
        }

        contents = read_feed_bytes(json.dumps({"products": [product]}).encode(), FeedFormat.SHOPIFY)

        assert select_fields(contents, "image_url") == [("https://shop.example/red.png",)]

    def test_skips_a_malformed_product_and_names_the_field(self):
        products = [create_shopify_product(1) | {"variants": None}, create_shopify_product(2)]

        contents = read_feed_bytes(json.dumps({"products": products}).encode(), FeedFormat.SHOPIFY)

        assert str(contents.skipped_rows[0]).startswith("product 1: malformed_row: variants:")
        assert select_fields(contents, "title") == [("Shirt 2",)]

    def test_requires_a_currency_and_a_site_url(self):
        with pytest.raises(FeedError, match="pass --currency and --site-url"):
            read_feed_bytes(load_fixture("shopify.json"), FeedFormat.SHOPIFY, NO_OPTIONS)


@pytest.mark.parametrize("name", ["shopify_old_headers.csv", "shopify_new_headers.csv"])
class TestShopifyCsv:
    def test_carries_the_first_row_forward(self, name):
        contents = read_fixture(name, FeedFormat.SHOPIFY_CSV)

        assert select_fields(contents, "title", "color_name", "image_url", "department") == [
            ("Oxford shirt", "Blue", "https://cdn.example/blue.jpg", Department.MEN),
            ("Oxford shirt", "Pink", "https://cdn.example/pink.jpg", Department.MEN),
        ]

    def test_skips_sold_out_and_unpublished_variants(self, name):
        assert read_fixture(name, FeedFormat.SHOPIFY_CSV).skips == [
            ("line 6", SkipReason.UNAVAILABLE),
            ("line 8", SkipReason.UNAVAILABLE),
        ]

    def test_does_not_count_image_rows_as_variants(self, name):
        assert read_fixture(name, FeedFormat.SHOPIFY_CSV).row_count == 5


@pytest.mark.parametrize("status", ["draft", "archived", "unlisted"])
def test_skips_a_shopify_csv_product_that_is_not_active(status):
    feed = create_feed({"Handle": "tee", "Title": "Tee", "Price": "5.00", "Status": status})

    contents = read_feed_bytes(feed, FeedFormat.SHOPIFY_CSV)

    assert contents.skips == [("line 2", SkipReason.UNAVAILABLE)]


class TestWooCommerce:
    def test_builds_a_variation_from_its_parent(self):
        assert read_fixture("woocommerce.json", FeedFormat.WOOCOMMERCE).listings[0] == Listing(
            title="Marilyn’s merino",
            price_amount=Decimal("12.50"),
            currency="EUR",
            image_url="https://cdn.example/merino.jpg",
            product_url="https://shop.example/product/merino/?attribute_pa_color=black",
            category=Category.YARN,
            department=None,
            color_name="Red",
        )

    def test_prefers_the_price_image_and_stock_of_a_listed_variation(self):
        contents = read_fixture("woocommerce.json", FeedFormat.WOOCOMMERCE)

        assert select_fields(contents, "color_name", "price_amount", "image_url")[1:] == [
            ("Moss", 14, "https://cdn.example/moss.jpg")
        ]

    @pytest.mark.parametrize(("minor_unit", "expected_amount"), [(0, 1250), (3, Decimal("1.25"))])
    def test_scales_prices_by_the_minor_unit(self, minor_unit, expected_amount):
        product = json.loads(load_fixture("woocommerce.json"))[0]
        product["prices"]["currency_minor_unit"] = minor_unit

        contents = read_feed_bytes(json.dumps([product]).encode(), FeedFormat.WOOCOMMERCE)

        assert contents.listings[0].price_amount == expected_amount

    def test_keeps_a_variation_sold_out_when_its_parent_is_on_two_pages(self):
        parent, variation, *_ = json.loads(load_fixture("woocommerce.json"))
        feed = json.dumps([parent, parent, variation | {"is_in_stock": False}]).encode()

        contents = read_feed_bytes(feed, FeedFormat.WOOCOMMERCE)

        assert ("Moss",) not in select_fields(contents, "color_name")

    def test_reads_a_variation_without_its_parent(self):
        variation = json.loads(load_fixture("woocommerce.json"))[1]

        contents = read_feed_bytes(json.dumps(variation).encode(), FeedFormat.WOOCOMMERCE)

        assert select_fields(contents, "color_name", "price_amount") == [("Moss", 14)]


class TestAwin:
    def test_uses_the_tracking_link_of_the_cheapest_size(self):
        contents = read_fixture("awin.csv", FeedFormat.AWIN)

        assert select_fields(contents, "title", "price_amount", "currency", "product_url") == [
            ('Studio leggings 25"', 75, "GBP", "https://track.example/?p=2")
        ]

    def test_prefers_the_merchant_category_to_the_network_category(self):
        assert read_fixture("awin.csv", FeedFormat.AWIN).listings[0].department is Department.WOMEN
