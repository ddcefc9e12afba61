import pytest

from huelark.catalog.feeds.reader import BATCH_SIZE
from huelark.catalog.feeds.records import SkipReason
from tests.catalog.feed_files import NO_OPTIONS, create_feed, create_row, read_feed_bytes


def read_rows(*rows):
    return read_feed_bytes(create_feed(*rows))


def test_collapses_sizes_that_are_not_adjacent():
    contents = read_rows(
        create_row("red-s", item_group_id="tee", color="Red"),
        create_row("blue-s", item_group_id="tee", color="Blue"),
        create_row("red-m", item_group_id="tee", color="RED"),
    )

    assert [listing.color_name for listing in contents.listings] == ["Red", "Blue"]


def test_lists_the_cheapest_available_size():
    [listing] = read_rows(
        create_row("s", item_group_id="tee", price="5 USD", availability="out of stock"),
        create_row("m", item_group_id="tee", price="100 USD"),
        create_row("l", item_group_id="tee", price="20 USD"),
    ).listings

    assert (listing.price_amount, listing.product_url) == (20, "https://shop.example/l")


def test_collapses_sizes_without_a_group_id_by_title_color_and_image():
    contents = read_rows(
        create_row("s", title="Linen shirt - Size S", size="S", image_link="/shirt.png"),
        create_row("m", title="Linen shirt (M)", size="M", image_link="/shirt.png"),
    )

    assert [listing.title for listing in contents.listings] == ["Linen shirt"]


def test_keeps_unnamed_colors_of_a_style_apart_by_their_images():
    contents = read_rows(
        create_row("a", item_group_id="tee", color=""),
        create_row("b", item_group_id="tee", color=""),
    )

    assert len(contents.listings) == 2


@pytest.mark.parametrize("item_group_id", ["tee", ""])
def test_external_id_is_stable_after_a_new_title_a_new_image_and_a_sold_out_size(item_group_id):
    before = {"item_group_id": item_group_id, "title": "Tee", "image_link": "/1.png"}
    after = {"item_group_id": item_group_id, "title": "New tee", "image_link": "/2.png"}

    [first] = read_rows(create_row("a", **before), create_row("b", **before)).colorways
    [second] = read_rows(
        create_row("b", **after), create_row("a", **after, availability="out_of_stock")
    ).colorways

    assert second.external_id == first.external_id


def test_skips_a_repeated_id():
    contents = read_rows(create_row("a"), create_row("a", title="Another shirt"))

    assert contents.skips == [("line 3", SkipReason.DUPLICATE_ID)]


def test_lists_the_first_row_of_an_id_that_repeats_in_a_later_batch():
    rows = [create_row(number) for number in range(BATCH_SIZE + 1)]

    contents = read_rows(*rows, create_row(0, title="Another shirt"))

    assert [listing.title for listing in contents.listings] == [row["title"] for row in rows]


def test_lists_an_id_whose_earlier_row_was_skipped():
    contents = read_rows(create_row("a", price=""), create_row("a"))

    assert [colorway.location for colorway in contents.colorways] == ["line 3"]


@pytest.mark.parametrize("column_name", ["id", "item_group_id"])
@pytest.mark.parametrize("rounded_id", ["4.72571E+13", "4,72571E+13"])
def test_ignores_ids_that_a_spreadsheet_rounded(column_name, rounded_id):
    rows = [create_row(item_id, **{column_name: rounded_id}) for item_id in "ab"]

    assert len(read_rows(*rows).listings) == 2


def test_keeps_rows_that_have_no_id():
    assert len(read_rows(create_row("a", id=""), create_row("b", id="")).listings) == 2


@pytest.mark.parametrize(
    ("values", "expected_reason"),
    [
        ({"availability": "https://schema.org/OutOfStock"}, SkipReason.UNAVAILABLE),
        ({"availability": "0.0"}, SkipReason.UNAVAILABLE),
        ({"price": "20.00", "currency": "dollars"}, SkipReason.INVALID_PRICE),
        ({"title": "&nbsp;"}, SkipReason.MISSING_TITLE),
        ({"price": "0.00 USD"}, SkipReason.MISSING_PRICE),
        ({"price": "free"}, SkipReason.INVALID_PRICE),
        ({"price": "20.00"}, SkipReason.MISSING_CURRENCY),
        ({"image_link": ""}, SkipReason.MISSING_IMAGE),
        ({"link": ""}, SkipReason.MISSING_LINK),
        ({"link": "/relative"}, SkipReason.INVALID_URL),
    ],
)
def test_skips_an_invalid_row_with_its_line_and_reason(values, expected_reason):
    row = create_row("a", image_link="https://cdn.example/a.png") | values

    contents = read_feed_bytes(create_feed(row), options=NO_OPTIONS)

    assert contents.skips == [("line 2", expected_reason)]


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [
        ("Marilyn&#8217;s &amp;amp; co", "Marilyn’s & co"),
        ("<b>Silk</b><br/>tie <Untitled>", "Silk tie <Untitled>"),
        ("Mix&notch", "Mix&notch"),
        ("Two\nlines\x00 here", "Two lines here"),
    ],
)
def test_cleans_the_title(title, expected_title):
    assert read_rows(create_row("a", title=title)).listings[0].title == expected_title


@pytest.mark.parametrize(("color", "expected_hex"), [("#aa00ff", "#AA00FF"), ("100200", None)])
def test_takes_a_feed_color_only_when_it_is_hex(color, expected_hex):
    assert read_rows(create_row("a", color=color)).colorways[0].feed_color_hex == expected_hex
