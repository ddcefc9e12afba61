import json
import re

from tests.catalog.feed_files import FIXTURE_DIRECTORY, create_product_image

GOOGLE_FEED_PATH = FIXTURE_DIRECTORY / "google.tsv"


def test_check_prints_a_json_line_per_product(run_cli):
    lines = run_cli("catalog", "check", GOOGLE_FEED_PATH, "--format", "google").stdout.splitlines()

    assert len(lines) == 3
    assert json.loads(lines[1]) == {
        "title": "Wrap dress",
        "priceAmount": 44.5,
        "currency": "USD",
        "imageUrl": "https://cdn.example/d-navy.jpg",
        "productUrl": "https://shop.example/d?c=navy",
        "category": "clothing",
        "department": "women",
        "colorName": "Navy",
    }


def test_check_accounts_for_every_row_on_stderr(run_cli):
    result = run_cli("catalog", "check", GOOGLE_FEED_PATH, "--format", "google")

    assert result.stderr.splitlines() == [
        "Skipped line 6: unavailable: the item is out of stock or unpublished",
        "5 rows: 3 products, 1 merged as other sizes, 1 skipped",
        "  unavailable: 1",
    ]


def test_check_names_a_missing_file(run_cli, tmp_path):
    result = run_cli("catalog", "check", tmp_path / "absent.csv", "--format", "awin")

    assert result.exit_code == 1
    assert "absent.csv: No such file or directory" in result.stderr


def test_check_refuses_a_url_without_printing_its_key(run_cli):
    result = run_cli("catalog", "check", "https://feeds.example/SECRET/a.csv", "--format", "awin")

    assert "'https://feeds.example/...' is a URL. Download it" in result.stderr


def test_extract_color_continues_after_an_unreadable_file(run_cli, tmp_path):
    image_path = tmp_path / "shirt.png"
    image_path.write_bytes(create_product_image("#C01820"))

    result = run_cli("catalog", "extract-color", GOOGLE_FEED_PATH, image_path)

    assert result.exit_code == 1
    assert "google.tsv" in result.stderr
    assert re.fullmatch(rf"{re.escape(str(image_path))},#[0-9A-F]{{6}}\n", result.stdout)
