from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    Field,
    ValidationInfo,
    WithJsonSchema,
    field_validator,
)

from huelark.color.conversion import normalize_hex
from huelark.products.limits import (
    DEFAULT_PAGE_SIZE,
    MAX_COLOR_COUNT,
    MAX_DELTA_E,
    MAX_PAGE_DEPTH,
    MAX_PAGE_SIZE,
)
from huelark.products.taxonomy import Category, Department
from huelark.schemas import ApiModel, HexColor

MAX_RETAILER_FILTER_COUNT = 1000


def split_query_values(values: list[str]) -> list[str]:
    """Accept both `a=1,2` and `a=1&a=2`. An empty value adds nothing."""
    return [item.strip() for value in values if value for item in value.split(",")]


COMMA_SEPARATED = BeforeValidator(split_query_values)
HEX_LIST_PATTERN = rf"^#?[0-9A-Fa-f]{{6}}(,#?[0-9A-Fa-f]{{6}}){{0,{MAX_COLOR_COUNT - 1}}}$"


class ProductQuery(BaseModel):
    colors: Annotated[
        list[Annotated[str, AfterValidator(normalize_hex)]],
        Field(min_length=1, max_length=MAX_COLOR_COUNT),
        COMMA_SEPARATED,
        WithJsonSchema({"type": "string", "pattern": HEX_LIST_PATTERN}),
    ] = Field(description="Comma-separated RRGGBB colors. `#` is optional.")
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE, description="Per color.")
    page: int = Field(
        1, ge=1, description=f"A page must start within the first {MAX_PAGE_DEPTH} products."
    )
    retailers: Annotated[
        list[Annotated[str, Field(pattern=r"^[\w.-]+$")]],
        Field(max_length=MAX_RETAILER_FILTER_COUNT),
        COMMA_SEPARATED,
        WithJsonSchema({"type": "string"}),
    ] = Field(
        default_factory=list,
        description="Comma-separated slugs; empty means all. An unknown slug matches nothing.",
    )
    categories: Annotated[list[Category], COMMA_SEPARATED, WithJsonSchema({"type": "string"})] = (
        Field(default_factory=list, description="Comma-separated slugs; empty means all.")
    )
    department: Annotated[Department | None, BeforeValidator(lambda value: value or None)] = Field(
        None, description="Also keeps products that have no department, such as fabric."
    )

    @field_validator("page")
    @classmethod
    def check_page_depth(cls, page: int, info: ValidationInfo) -> int:
        limit = info.data.get("limit")
        if limit and (page - 1) * limit >= MAX_PAGE_DEPTH:
            raise ValueError(
                f"with limit={limit}, the page starts beyond product {MAX_PAGE_DEPTH} of a color"
            )
        return page

    @property
    def offset(self) -> int:
        return (self.page - 1) * self.limit


class Product(ApiModel):
    id: str
    title: str
    retailer: str = Field(description="The retailer's display name.")
    price_amount: float
    currency: str = Field(description="An ISO 4217 code.")
    image_url: str
    product_url: str
    color_hex: HexColor
    category: Category
    delta_e: float = Field(
        ge=0, le=MAX_DELTA_E, description="CIEDE2000 from the section's color, to one decimal."
    )


class Section(ApiModel):
    color_hex: HexColor
    products: list[Product]
    next_page: int | None = Field(description="Null on the last page.")


class SearchResult(ApiModel):
    sections: list[Section] = Field(description="One per color, in request order.")


class RetailerOption(ApiModel):
    slug: str
    name: str


class RetailerList(ApiModel):
    retailers: list[RetailerOption]


class CategoryOption(ApiModel):
    slug: Category
    name: str


class CategoryList(ApiModel):
    categories: list[CategoryOption]
