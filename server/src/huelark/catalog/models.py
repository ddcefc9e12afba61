from sqlalchemy import Identity
from sqlalchemy.orm import Mapped, mapped_column

from huelark.database import Base


class Retailer(Base):
    __tablename__ = "retailers"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    slug: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
