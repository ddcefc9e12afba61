"""The palette of each sub-season: eight accents, the signature color first, then four neutrals.

No two colors of a palette are within ΔE 8, so that their search results differ. The comments are
the names that the clients show.
"""

from huelark.analysis.schemas import SubSeason

PALETTES: dict[SubSeason, tuple[str, ...]] = {
    SubSeason.LIGHT_SPRING: (
        "#F9A58F",  # Salmon
        "#F47C78",  # Coral
        "#F7B6C2",  # Pink
        "#F7DF7C",  # Butter
        "#B5D68C",  # Pistachio
        "#86D9DC",  # Aqua
        "#7DB9E6",  # Sky blue
        "#A6A0E0",  # Periwinkle
        "#FAF3E0",  # Ivory
        "#D6B48A",  # Sand
        "#A3978A",  # Mushroom
        "#4A628F",  # Denim
    ),
    SubSeason.WARM_SPRING: (
        "#F5705A",  # Coral
        "#DE3A2B",  # Scarlet
        "#F7933A",  # Tangerine
        "#F5C53D",  # Golden yellow
        "#6DB04B",  # Apple green
        "#2DB8B0",  # Turquoise
        "#5B92DB",  # Cornflower
        "#FBB991",  # Apricot
        "#F8EBCB",  # Cream
        "#C49A62",  # Camel
        "#8C5A2E",  # Toffee
        "#22497A",  # Marine blue
    ),
    SubSeason.BRIGHT_SPRING: (
        "#FB6B58",  # Coral
        "#F0527A",  # Watermelon
        "#FA8623",  # Orange
        "#FBD530",  # Sunshine
        "#2BA84F",  # Kelly green
        "#14C4C4",  # Turquoise
        "#1F7AE0",  # Azure
        "#8A4FC7",  # Violet
        "#FBF6EA",  # Ivory
        "#D4BE98",  # Beige
        "#55362A",  # Chocolate
        "#1A2A5E",  # Navy
    ),
    SubSeason.LIGHT_SUMMER: (
        "#ACCAE4",  # Powder blue
        "#F2C2D2",  # Petal pink
        "#E48AA6",  # Rose
        "#CC5C80",  # Deep rose
        "#BBA9DC",  # Lavender
        "#7394D0",  # Cornflower
        "#9AD3C2",  # Seafoam
        "#F3EBAE",  # Pale yellow
        "#F5F3F1",  # Soft white
        "#BCBEC4",  # Silver
        "#9C8A8A",  # Rose taupe
        "#536485",  # Denim
    ),
    SubSeason.COOL_SUMMER: (
        "#5382BD",  # Steel blue
        "#B53C68",  # Raspberry
        "#D97F9E",  # Rose
        "#A374B3",  # Amethyst
        "#6B4478",  # Grape
        "#2F8F8A",  # Teal
        "#9CC3E4",  # Baby blue
        "#969CD9",  # Periwinkle
        "#F2F2F4",  # Soft white
        "#97A3AF",  # Blue gray
        "#626E7E",  # Slate gray
        "#263259",  # Navy
    ),
    SubSeason.SOFT_SUMMER: (
        "#C48E98",  # Dusty rose
        "#97708C",  # Dusty plum
        "#743449",  # Burgundy
        "#7E9BB8",  # Dusty blue
        "#B0A6C4",  # Heather
        "#96AE9E",  # Sage
        "#4F8083",  # Dusty teal
        "#E2C4C6",  # Blush
        "#ECE8E3",  # Soft white
        "#A1958E",  # Mushroom
        "#686A70",  # Dark gray
        "#3B4760",  # Dark slate
    ),
    SubSeason.SOFT_AUTUMN: (
        "#C07A5E",  # Clay
        "#E0A491",  # Salmon
        "#9E5A58",  # Rosewood
        "#D2B26E",  # Sand
        "#9FAA86",  # Sage
        "#73764A",  # Olive gray
        "#4F8582",  # Dusty teal
        "#637F9B",  # Steel blue
        "#EFE5D2",  # Cream
        "#BF9F80",  # Tan
        "#887769",  # Taupe
        "#5E463A",  # Cocoa
    ),
    SubSeason.WARM_AUTUMN: (
        "#B04E24",  # Rust
        "#DC7C2C",  # Pumpkin
        "#D0A125",  # Mustard
        "#932E25",  # Brick
        "#7C8434",  # Olive
        "#37592F",  # Forest green
        "#1B7473",  # Teal
        "#E58C70",  # Salmon
        "#F3E5C6",  # Cream
        "#B88F5C",  # Camel
        "#7D4F28",  # Brown
        "#47301F",  # Chocolate
    ),
    SubSeason.DEEP_AUTUMN: (
        "#701F24",  # Oxblood
        "#A83A28",  # Brick
        "#C4641F",  # Burnt orange
        "#C19A2E",  # Mustard
        "#57582A",  # Dark olive
        "#1F4733",  # Forest green
        "#125C68",  # Petrol
        "#4F2847",  # Eggplant
        "#EEDFC2",  # Cream
        "#8C5630",  # Cognac
        "#33231C",  # Espresso
        "#1E2C48",  # Midnight blue
    ),
    SubSeason.DEEP_WINTER: (
        "#6B1733",  # Burgundy
        "#BE1730",  # Cherry
        "#AD1F72",  # Berry
        "#4F2582",  # Royal purple
        "#1B4CA3",  # Sapphire
        "#05704F",  # Emerald
        "#0B5361",  # Petrol
        "#F3DBE7",  # Icy pink
        "#FFFFFF",  # White
        "#3C3E43",  # Charcoal
        "#172043",  # Navy
        "#121214",  # Black
    ),
    SubSeason.COOL_WINTER: (
        "#2450BE",  # Royal blue
        "#CE2B88",  # Fuchsia
        "#BA123A",  # Cherry
        "#6A329F",  # Royal purple
        "#04866A",  # Emerald
        "#1A8CCB",  # Cerulean
        "#C6E0F5",  # Icy blue
        "#F8DEE9",  # Icy pink
        "#FFFFFF",  # White
        "#92979F",  # Pewter
        "#18264F",  # Navy
        "#121214",  # Black
    ),
    SubSeason.BRIGHT_WINTER: (
        "#EE2D8B",  # Fuchsia
        "#DA1530",  # True red
        "#1657D8",  # Cobalt blue
        "#8B2FB8",  # Purple
        "#008F62",  # Emerald
        "#14C0C4",  # Turquoise
        "#F7EA48",  # Lemon
        "#E2D6F5",  # Icy lilac
        "#FFFFFF",  # White
        "#BCBFC4",  # Silver
        "#17245A",  # Navy
        "#121214",  # Black
    ),
}
