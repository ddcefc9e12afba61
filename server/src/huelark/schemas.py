"""Pydantic building blocks that every feature's request and response models share."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

HexColor = Annotated[
    str, Field(pattern=r"^#[0-9A-Fa-f]{6}$", examples=["#3366CC"]), AfterValidator(str.upper)
]


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        serialize_by_alias=True,
        validate_by_name=True,
    )
