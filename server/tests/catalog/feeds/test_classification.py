import pytest

from huelark.catalog.feeds.classification import classify_category, classify_department
from huelark.catalog.feeds.records import FeedItem
from huelark.products.taxonomy import Category, Department


def create_item(product_type="", title="Aria", product_url="", **values):
    return FeedItem(
        location="line 2",
        item_id="1",
        title=title,
        price="",
        image_url="",
        product_url=product_url,
        product_types=(product_type,),
        **values,
    )


@pytest.mark.parametrize(
    ("product_type", "expected_category"),
    [
        ("Apparel & Accessories > Clothing > Dresses", Category.CLOTHING),
        ("Apparel &amp; Accessories &gt; Clothing Accessories", Category.ACCESSORIES),
        ("Apparel & Accessories", Category.OTHER),
        ("Home > Women > Tops", Category.CLOTHING),
        ("Home > Women > New in", Category.OTHER),
        ("Home > Lighting", Category.HOME),
        ("Dress Shoes", Category.SHOES),
        ("Shoes > Dress", Category.SHOES),
        ("Clothing & Shoes > Dresses", Category.CLOTHING),
        ("Bags & Shoes > Bags", Category.ACCESSORIES),
        ("Boot Socks", Category.CLOTHING),
        ("Health & Beauty > Cosmetics > Nail Care > Nail Polishes", Category.NAIL_POLISH),
        ("Top Coat", Category.NAIL_POLISH),
        ("Lip Paint", Category.MAKEUP),
        ("Yarn > Sock", Category.YARN),
        ("Shirt Fabrics", Category.FABRIC),
        ("Home Accessories", Category.HOME),
        ("Laptops", Category.OTHER),
        ("187", Category.SHOES),
    ],
)
def test_maps_a_product_type_to_a_category(product_type, expected_category):
    assert classify_category(create_item(product_type), None) is expected_category


def test_uses_tags_when_the_product_type_names_no_category():
    item = create_item("Womens", tags="sale, Sweaters")

    assert classify_category(item, Category.HOME) is Category.CLOTHING


def test_prefers_the_default_category_to_the_title():
    assert classify_category(create_item(title="Silk Scarf"), Category.MAKEUP) is Category.MAKEUP


def test_uses_the_head_noun_of_the_title_as_a_last_resort():
    assert classify_category(create_item(title="Shirt dress with belt"), None) is Category.CLOTHING


def test_keeps_garment_types_of_a_fabric_store_in_fabric():
    assert classify_category(create_item("Jersey"), Category.FABRIC) is Category.FABRIC


@pytest.mark.parametrize(
    ("values", "expected_department"),
    [
        ({"gender": "Female"}, Department.WOMEN),
        ({"gender": "male", "product_type": "Women > Tops"}, Department.MEN),
        ({"gender": "female", "age_group": "toddler"}, Department.KIDS),
        ({"gender": "female", "product_type": "Girls > Dresses"}, Department.KIDS),
        ({"gender": "female", "age_group": "adult", "title": "Girl Power tee"}, Department.WOMEN),
        ({"gender": "unisex", "title": "Men's fit tee"}, None),
        ({"product_type": "Women's Footwear"}, Department.WOMEN),
        ({"product_type": "Kidswear > Sweater > mens-pullover"}, Department.KIDS),
        ({"tags": "Men, Women, Casual"}, None),
        ({"title": "Women's baby cable sweater"}, Department.WOMEN),
        ({"title": "Baby blue shirt"}, None),
        ({"product_url": "https://shop.example/products/mens-oxford"}, Department.MEN),
        ({"product_url": "https://mens.example/oxford?from=kids"}, None),
    ],
)
def test_maps_an_item_to_a_department(values, expected_department):
    item = create_item(**values)

    assert classify_department(item, Category.CLOTHING, None) is expected_department


def test_uses_the_default_department_when_the_feed_names_none():
    assert classify_department(create_item(), Category.SHOES, Department.MEN) is Department.MEN


def test_does_not_apply_the_default_department_to_a_unisex_item():
    item = create_item(gender="unisex")

    assert classify_department(item, Category.SHOES, Department.MEN) is None


def test_does_not_infer_a_department_for_yarn():
    assert classify_department(create_item("Baby Yarn"), Category.YARN, None) is None
