from enum import StrEnum


class Category(StrEnum):
    CLOTHING = "clothing"
    SHOES = "shoes"
    ACCESSORIES = "accessories"
    NAIL_POLISH = "nail_polish"
    MAKEUP = "makeup"
    FABRIC = "fabric"
    YARN = "yarn"
    HOME = "home"
    OTHER = "other"

    @property
    def display_name(self) -> str:
        return self.value.replace("_", " ").capitalize()


class Department(StrEnum):
    WOMEN = "women"
    MEN = "men"
    KIDS = "kids"
