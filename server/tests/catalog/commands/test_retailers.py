import pytest

from huelark.catalog import repository
from huelark.catalog.locks import lock_retailer_for_transaction
from tests.catalog.feed_files import create_feed, create_product_image, create_row

SOURCE_URL = "https://feeds.example/apikey/SECRET/feed.csv"


@pytest.fixture
def add_retailer(run_cli, committing_session):
    def add(slug="acme", **overrides):
        options = {"name": "Acme", "format": "awin", "source": SOURCE_URL} | overrides
        arguments = [f"--{name.replace('_', '-')}={value}" for name, value in options.items()]
        return run_cli("retailers", "add", slug, *arguments)

    return add


def test_lists_an_added_retailer_without_its_key(add_retailer, run_cli):
    add_retailer()

    assert run_cli("retailers", "list").stdout.splitlines() == [
        "acme: Acme, 0 products",
        "  awin https://feeds.example/...",
        "  Never synced",
    ]


def test_lists_the_optional_settings(add_retailer, run_cli):
    add_retailer(currency="gbp", default_category="yarn")

    assert "--currency GBP --default-category yarn\n" in run_cli("retailers", "list").stdout


def test_stores_a_file_source_as_an_absolute_path(
    add_retailer, committing_session, tmp_path, monkeypatch
):
    (tmp_path / "feed.csv").touch()
    monkeypatch.chdir(tmp_path)

    add_retailer(source="feed.csv")

    source = repository.get_retailer(committing_session, "acme").feed_source
    assert source == str(tmp_path / "feed.csv")


def test_refuses_a_slug_that_exists(add_retailer):
    add_retailer()

    result = add_retailer()

    assert (result.exit_code, result.stderr) == (
        1,
        "Error: Retailer 'acme' exists. Use `huelark retailers update`.\n",
    )


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"slug": "Acme,Inc"}, "'Acme,Inc' must be"),
        ({"name": " "}, "must have 1 to 80 characters"),
        ({"currency": "dollars"}, "'dollars' is not a three-letter"),
        ({"source": "ftp://feeds.example/SECRET"}, "not a valid http or https URL"),
        ({"source": "feeds.example/apikey/SECRET"}, "neither a file nor"),
        ({"source": "user:SECRET@feeds.example/feed.csv"}, "A relative path starts at /"),
        ({"site_url": "shop.example"}, "'shop.example' is not a valid"),
        ({"format": "shopify-csv", "currency": "usd"}, "pass --site-url"),
    ],
)
def test_refuses_an_invalid_option(add_retailer, overrides, expected_message):
    result = add_retailer(**overrides)

    assert result.exit_code != 0
    assert expected_message in result.stderr
    assert "SECRET" not in result.output


def test_update_changes_only_the_given_settings(add_retailer, run_cli, committing_session):
    add_retailer(currency="gbp")

    run_cli("retailers", "update", "acme", "--name", "Acme Outlet")

    retailer = repository.get_retailer(committing_session, "acme")
    assert (retailer.name, retailer.currency) == ("Acme Outlet", "GBP")


def test_update_removes_an_unset_setting(add_retailer, run_cli, committing_session):
    add_retailer(currency="gbp", default_department="women")

    run_cli("retailers", "update", "acme", "--unset", "default-department")

    retailer = repository.get_retailer(committing_session, "acme")
    assert (retailer.default_department, retailer.currency) == (None, "GBP")


def test_a_new_source_keeps_products_and_measured_colors(run_cli, sync_feed, store):
    store.routes["/a.png"] = create_product_image("#AA0000")
    store.routes["/moved.tsv"] = create_feed(create_row("a", color="Red"))
    sync_feed(store.routes["/moved.tsv"])

    run_cli("retailers", "update", "acme", "--source", f"{store.url}/moved.tsv")
    result = run_cli("catalog", "sync", "acme", "--inline")

    assert "1 product from 1 row (0 added, 0 updated, 0 removed" in result.stdout
    assert (store.count_requests("/moved.tsv"), store.count_requests("/a.png")) == (1, 1)


def test_lists_the_error_of_the_last_sync(run_cli, sync_feed):
    sync_feed(create_feed(create_row("a")))
    sync_feed(b"")

    output = run_cli("retailers", "list").stdout

    assert "acme: Acme, 1 product\n" in output
    assert "error: The feed is empty." in output


def test_lists_the_outcome_of_a_sync_that_made_a_later_one_fail(run_cli, sync_feed):
    def respond_after_a_second_sync(_):
        run_cli("catalog", "sync", "acme", "--inline")
        return create_feed(create_row("a"))

    sync_feed(respond_after_a_second_sync)

    assert "Succeeded: 1 product" in run_cli("retailers", "list").stdout


def test_remove_deletes_the_products(run_cli, sync_feed, load_products):
    sync_feed(create_feed(create_row("a")))

    run_cli("retailers", "remove", "acme")

    assert load_products() == {}


def test_remove_refuses_during_a_sync(run_cli, retailer, committing_session):
    lock_retailer_for_transaction(committing_session, retailer.id)

    assert "A sync of this retailer is running" in run_cli("retailers", "remove", "acme").stderr


def test_names_an_unknown_slug(run_cli, committing_session):
    assert "No retailer has the slug 'nope'" in run_cli("retailers", "remove", "nope").stderr
