from pydantic import Field, field_validator

from huelark.schemas import ApiModel

MAX_TEXT_LENGTH = 2000


class FeedbackRequest(ApiModel):
    id: str = Field(
        pattern=r"^[A-Za-z0-9_-]{1,64}$",
        description="A random id that the client keeps across retries.",
    )
    # Pydantic itself refuses a lone surrogate in a constrained string.
    text: str = Field(
        min_length=1, max_length=MAX_TEXT_LENGTH, description="Not blank, and without U+0000."
    )

    @field_validator("text")
    @classmethod
    def validate_text(cls, text: str) -> str:
        if text.isspace():
            raise ValueError("must not be blank")
        # PostgreSQL cannot store it.
        if "\0" in text:
            raise ValueError("must not contain U+0000")
        return text
