"""Settings, read from the environment and from `.env` at the repository root."""

from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import BeforeValidator, IPvAnyNetwork, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]


def split_commas(value: object) -> object:
    if not isinstance(value, str):
        return value
    return [item.strip() for item in value.split(",") if item.strip()]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=REPOSITORY_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        # URLs carry passwords, which must not reach a log through a validation error.
        hide_input_in_errors=True,
    )

    database_url: str
    redis_url: str | None = None
    public_url: str | None = None
    smtp_url: str | None = None
    feedback_email: str | None = None
    rate_limit_enabled: bool = True
    allow_private_feed_hosts: bool = False
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode, BeforeValidator(split_commas)] = []
    web_dist_directory: Path = REPOSITORY_DIRECTORY / "web" / "dist"
    ios_app_id: str | None = None
    android_package_name: str | None = None
    android_cert_fingerprints: Annotated[list[str], NoDecode, BeforeValidator(split_commas)] = []

    @field_validator("database_url")
    @classmethod
    def normalize_database_url(cls, url: str) -> str:
        """Accept `postgres://`, which hosting providers issue and SQLAlchemy rejects."""
        scheme, _, address = url.partition("://")
        if scheme not in {"postgres", "postgresql", "postgresql+psycopg"}:
            raise ValueError("DATABASE_URL must start with postgresql://")
        return f"postgresql://{address}"

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, url: str | None) -> str | None:
        return url and url.rstrip("/")


@cache
def get_settings() -> Settings:
    return Settings()
