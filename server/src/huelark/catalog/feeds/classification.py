"""Assigns a category and a department from the way a store describes an item."""

import html
import re
from collections.abc import Mapping
from functools import cache, lru_cache
from typing import Generic, TypeVar

from huelark.catalog.feeds import keywords
from huelark.catalog.feeds.keywords import Audience
from huelark.catalog.feeds.records import FeedItem
from huelark.products.taxonomy import Category, Department

LabelT = TypeVar("LabelT")

WORD_PATTERN = re.compile(r"[^\W_]+")
PATH_SEPARATOR_PATTERN = re.compile(r">|~~| / ")
# In "Dress with belt" and "Yarn for socks", the product is named before the preposition.
TITLE_QUALIFIER_PATTERN = re.compile(r"\s(?:with|for|in|[-–|])\s|[,(]", re.IGNORECASE)
ORIGIN_PATTERN = re.compile(r"^(https?:)?//[^/]*")
MATERIAL_CATEGORIES = (Category.FABRIC, Category.YARN)
# Their subcategories reuse other categories' keywords: "Yarn > Sock", "Shoes > Dress".
DOMINANT_CATEGORIES = (*MATERIAL_CATEGORIES, Category.SHOES)
# "Baby yarn" and "Boy Brow" are not for a department.
UNGENDERED_CATEGORIES = (*MATERIAL_CATEGORIES, Category.NAIL_POLISH, Category.MAKEUP, Category.HOME)
GENDERS = frozenset({Audience.WOMEN, Audience.MEN, Audience.UNISEX})
AGE_GROUPS = frozenset({Audience.KIDS, Audience.ADULTS})
DEPARTMENTS_BY_GENDERS = {
    frozenset({Audience.WOMEN}): Department.WOMEN,
    frozenset({Audience.MEN}): Department.MEN,
}


class KeywordMatcher(Generic[LabelT]):
    """Finds whole-word keywords in text, preferring the longest phrase at each position."""

    def __init__(self, keywords_by_label: Mapping[LabelT, str], neutral_phrases: str) -> None:
        self._labels: dict[str, LabelT | None] = {}
        for label, phrases in [*keywords_by_label.items(), (None, neutral_phrases)]:
            for phrase in map(str.strip, phrases.split(",")):
                self._labels |= {phrase + suffix: label for suffix in ("", "s", "es")}
        self._first_words = {phrase.split()[0] for phrase in self._labels}
        self._max_word_count = max(len(phrase.split()) for phrase in self._labels)

    def find_labels(self, text: str) -> list[LabelT]:
        words = WORD_PATTERN.findall(html.unescape(text).lower().replace("&", " and "))
        if self._first_words.isdisjoint(words):
            return []
        labels = []
        next_index = 0
        for index, word in enumerate(words):
            if index < next_index or word not in self._first_words:
                continue
            for end_index in range(min(index + self._max_word_count, len(words)), index, -1):
                phrase = " ".join(words[index:end_index])
                if phrase in self._labels:
                    labels.append(self._labels[phrase])
                    next_index = end_index
                    break
        return [label for label in labels if label is not None]


CATEGORY_MATCHER = KeywordMatcher(keywords.CATEGORY_KEYWORDS, keywords.NEUTRAL_CATEGORY_PHRASES)
AUDIENCE_MATCHER = KeywordMatcher(keywords.AUDIENCE_KEYWORDS, keywords.NEUTRAL_AUDIENCE_PHRASES)
CATEGORIES_BY_GOOGLE_ID = {
    google_id: category
    for category, google_ids in keywords.GOOGLE_CATEGORY_IDS.items()
    for google_id in google_ids.split()
}


def classify_category(item: FeedItem, default: Category | None) -> Category:
    """Use the product type, then the tags, then the retailer's default, then the title."""
    category = _classify_product_types(item.product_types) or _classify_tags(item.tags)
    if category is Category.CLOTHING and default in MATERIAL_CATEGORIES:
        # A fabric or yarn store files its products by what is made from them.
        return default
    return category or default or _classify_title(item.title) or Category.OTHER


def classify_department(
    item: FeedItem, category: Category, default: Department | None
) -> Department | None:
    """Return None for an item that is unisex, or that has no department and no default."""
    stated_audiences = _find_audiences(f"{item.age_group} {item.gender}")
    described_audiences: frozenset[Audience] = frozenset()
    if category not in UNGENDERED_CATEGORIES:
        # Without its query, the link is the same for all variants of a style, so the cache hits.
        link = item.product_url.partition("?")[0]
        described_audiences = _find_described_audiences(
            item.product_types, item.tags, item.title, link
        )
    return _select_department(stated_audiences, described_audiences, default)


@cache
def _select_department(
    stated_audiences: frozenset[Audience],
    described_audiences: frozenset[Audience],
    default: Department | None,
) -> Department | None:
    genders = stated_audiences & GENDERS or described_audiences & GENDERS
    age_groups = stated_audiences & AGE_GROUPS or described_audiences & AGE_GROUPS
    if age_groups == {Audience.KIDS}:
        return Department.KIDS
    return DEPARTMENTS_BY_GENDERS.get(genders) if genders else default


@lru_cache(maxsize=4096)
def _find_described_audiences(
    product_types: tuple[str, ...], tags: str, title: str, link: str
) -> frozenset[Audience]:
    """Return the audiences of the first text, or segment of a path, that names any."""
    # Many stores name the department only in the link: /products/mens-oxford-shirt.
    texts = (*product_types, tags, title, ORIGIN_PATTERN.sub("", link))
    segments = ">".join(texts).split(">")
    audiences = next(filter(None, map(_find_audiences, segments)), frozenset())
    # "Women's baby cable sweater" is for an adult.
    is_adult = Audience.WOMEN in audiences or Audience.MEN in audiences
    return audiences - {Audience.KIDS} if is_adult else audiences


@lru_cache(maxsize=4096)
def _classify_product_types(product_types: tuple[str, ...]) -> Category | None:
    return next(filter(None, map(_classify_path, product_types)), None)


def _classify_path(path: str) -> Category | None:
    if path in CATEGORIES_BY_GOOGLE_ID:
        return CATEGORIES_BY_GOOGLE_ID[path]
    segments = PATH_SEPARATOR_PATTERN.split(html.unescape(path))
    if segments[0].strip().lower() == "home" and _find_audiences(path):
        # In "Home > Women > New in", "Home" is the start of a breadcrumb trail.
        del segments[0]
    categories = list(filter(None, map(_classify_phrase, segments)))
    dominant_categories = [category for category in categories if category in DOMINANT_CATEGORIES]
    return (dominant_categories or categories)[-1] if categories else None


def _classify_phrase(phrase: str) -> Category | None:
    """The last keyword is the head noun: "dress shoes" are shoes, "boot socks" are clothing."""
    categories = CATEGORY_MATCHER.find_labels(phrase)
    return categories[-1] if categories else None


@lru_cache(maxsize=4096)
def _classify_tags(tags: str) -> Category | None:
    categories = list(filter(None, map(_classify_phrase, tags.split(","))))
    return max(categories, key=categories.count, default=None)


def _classify_title(title: str) -> Category | None:
    return next(filter(None, map(_classify_phrase, TITLE_QUALIFIER_PATTERN.split(title))), None)


@lru_cache(maxsize=4096)
def _find_audiences(text: str) -> frozenset[Audience]:
    return frozenset(AUDIENCE_MATCHER.find_labels(text))
