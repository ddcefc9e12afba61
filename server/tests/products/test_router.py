import pytest

from tests.products.factories import build_product, create_catalog, create_retailer

BLUE = "#3366CC"


def search_section(client, **parameters):
    response = client.get("/products", params={"colors": BLUE, **parameters})
    assert response.status_code == 200, response.text
    (section,) = response.json()["sections"]
    return section


def search_values(client, field, **parameters):
    return [product[field] for product in search_section(client, **parameters)["products"]]


def test_search_returns_the_documented_product_fields(client, session):
    create_catalog(session, "acme", [build_product("#3366D0")])

    (product,) = search_section(client)["products"]

    assert product.pop("id").isdigit()
    assert product == {
        "title": "Silk tie",
        "retailer": "Acme",
        "priceAmount": 39.5,
        "currency": "USD",
        "imageUrl": "https://shop.example/tie.jpg",
        "productUrl": "https://shop.example/tie",
        "colorHex": "#3366D0",
        "category": "clothing",
        "deltaE": 0.5,
    }


def test_search_orders_products_by_delta_e(client, session):
    create_catalog(session, "acme", map(build_product, ["#4477DD", BLUE, "#3568CE"]))

    assert search_values(client, "colorHex") == [BLUE, "#3568CE", "#4477DD"]


def test_search_applies_the_threshold_before_rounding(client, session):
    # ΔE2000 from BLUE: 11.97 and 12.03. Both round to 12.0.
    create_catalog(session, "acme", map(build_product, ["#6A7D9D", "#767AC8"]))

    assert search_values(client, "colorHex") == ["#6A7D9D"]


def test_search_alternates_retailers_among_equal_delta_e(client, session):
    for slug, count in [("acme", 4), ("birch", 2), ("cove", 1)]:
        create_catalog(session, slug, [build_product(BLUE) for _ in range(count)])

    retailers = search_values(client, "retailer")

    assert retailers == ["Acme", "Birch", "Cove", "Acme", "Birch", "Acme", "Acme"]


def test_search_returns_a_section_per_color_in_request_order(client, session):
    create_catalog(session, "acme", map(build_product, [BLUE, "#CC9933"]))

    sections = client.get("/products?colors=cc9933,00FF00,%233366cc").json()["sections"]

    assert [(section["colorHex"], len(section["products"])) for section in sections] == [
        ("#CC9933", 1),
        ("#00FF00", 0),
        (BLUE, 1),
    ]


def test_search_of_an_empty_catalog_returns_an_empty_section(client):
    assert search_section(client) == {"colorHex": BLUE, "products": [], "nextPage": None}


@pytest.mark.parametrize(
    ("product_count", "page", "expected_length", "expected_next_page"),
    [(24, 1, 24, None), (25, 1, 24, 2), (25, 2, 1, None), (25, 3, 0, None), (2500, 100, 24, None)],
)
def test_next_page_is_null_on_the_last_page(
    client, session, product_count, page, expected_length, expected_next_page
):
    create_catalog(session, "acme", [build_product(BLUE) for _ in range(product_count)])

    section = search_section(client, page=page)

    assert (len(section["products"]), section["nextPage"]) == (expected_length, expected_next_page)


def test_deepest_page_is_full_when_it_crosses_the_depth_limit(client, session):
    create_catalog(session, "acme", [build_product(BLUE) for _ in range(2600)])

    assert len(set(search_values(client, "id", limit=99, page=25))) == 99


@pytest.mark.parametrize(
    ("parameters", "expected_titles"),
    [
        ({"retailers": "birch"}, {"fabric"}),
        ({"retailers": "birch,closed-store"}, {"fabric"}),
        ({"retailers": "closed-store"}, set()),
        ({"categories": "shoes,fabric"}, {"boots", "fabric"}),
        ({"department": "men"}, {"boots", "fabric"}),
        ({"department": "women", "retailers": "acme"}, {"dress"}),
        ({"retailers": "", "categories": "", "department": ""}, {"dress", "boots", "fabric"}),
    ],
)
def test_search_applies_filters(client, session, parameters, expected_titles):
    dress = build_product(BLUE, title="dress", department="women")
    boots = build_product(BLUE, title="boots", category="shoes", department="men")
    create_catalog(session, "acme", [dress, boots])
    create_catalog(session, "birch", [build_product(BLUE, title="fabric", category="fabric")])

    assert set(search_values(client, "title", **parameters)) == expected_titles


@pytest.mark.parametrize(
    ("query", "expected_prefix"),
    [
        ("", "colors: Field required"),
        ("colors=", "colors=[]"),
        ("colors=12345", "colors='12345'"),
        ("colors=3366CC,,CC9933", "colors=''"),
        ("colors=" + ",".join(["3366CC"] * 13), "colors=['3366CC', "),
        ("colors=3366CC&limit=101", "limit='101'"),
        ("colors=3366CC&limit=0", "limit='0'"),
        ("colors=3366CC&page=0", "page='0'"),
        ("colors=3366CC&page=first", "page='first'"),
        ("colors=3366CC&page=101", "page='101'"),
        ("colors=3366CC&categories=shoes,cars", "categories='cars'"),
        ("colors=3366CC&department=pets", "department='pets'"),
        ("colors=3366CC&retailers=a%00b", r"retailers='a\x00b'"),
    ],
)
def test_invalid_parameter_is_named_with_its_value(client, query, expected_prefix):
    response = client.get(f"/products?{query}")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
    assert response.json()["message"].startswith(expected_prefix)


def test_search_response_is_cacheable(client):
    assert client.get("/products?colors=3366CC").headers["Cache-Control"] == "public, max-age=60"


def test_error_response_is_not_cacheable(client):
    assert "Cache-Control" not in client.get("/products?colors=blue").headers


def test_search_response_is_compressed(client, session):
    create_catalog(session, "acme", [build_product(BLUE) for _ in range(24)])

    assert client.get("/products?colors=3366CC").headers["Content-Encoding"] == "gzip"


def test_retailers_lists_only_those_with_products_by_name(client, session):
    create_catalog(session, "birch", [build_product(BLUE)])
    create_catalog(session, "acme", [build_product(BLUE)])
    create_retailer(session, "never-synced")

    assert client.get("/retailers").json() == {
        "retailers": [{"slug": "acme", "name": "Acme"}, {"slug": "birch", "name": "Birch"}]
    }


def test_categories_have_display_names(client):
    assert {"slug": "nail_polish", "name": "Nail polish"} in client.get("/categories").json()[
        "categories"
    ]
