"""The palette of each sub-season: eight accents, the signature color first, then four neutrals.

No two colors of a palette are within ΔE 8, so that their search results differ.
"""

from huelark.analysis.schemas import SubSeason

PALETTES: dict[SubSeason, tuple[str, ...]] = {
    SubSeason.LIGHT_SPRING: (
        "#F9A58F",  # Peach pink
        "#F47C78",  # Light coral
        "#F7B6C2",  # Warm pink
        "#F7DF7C",  # Buttercup
        "#B5D68C",  # Pistachio
        "#84D6CB",  # Light aqua
        "#7DB9E6",  # Sky blue
        "#A6A0E0",  # Periwinkle
        "#FAF3E0",  # Ivory
        "#D6B48A",  # Light camel
        "#A3978A",  # Warm gray
        "#4A628F",  # Light navy
    ),
    SubSeason.WARM_SPRING: (
        "#F5705A",  # Coral
        "#DE3A2B",  # Poppy red
        "#F7933A",  # Tangerine
        "#F5C53D",  # Marigold
        "#6DB04B",  # Leaf green
        "#2DB8B0",  # Turquoise
        "#5B92DB",  # Cornflower
        "#FBB991",  # Apricot
        "#F8EBCB",  # Cream
        "#C49A62",  # Camel
        "#8C5A2E",  # Golden brown
        "#2C4F80",  # Marine blue
    ),
    SubSeason.BRIGHT_SPRING: (
        "#FA5F55",  # Hot coral
        "#E82E68",  # Watermelon
        "#FA8623",  # Bright orange
        "#FBD530",  # Sunflower
        "#2BA84F",  # Kelly green
        "#12BCC9",  # Bright turquoise
        "#1F7AE0",  # Azure
        "#8A4FC7",  # Violet
        "#FBF6EA",  # Warm white
        "#D4BE98",  # Sand
        "#55362A",  # Chocolate
        "#1E3470",  # Bright navy
    ),
    SubSeason.LIGHT_SUMMER: (
        "#A6C6E6",  # Powder blue
        "#F2C2D2",  # Ballet pink
        "#E48AA6",  # Rose
        "#CC5C80",  # Soft raspberry
        "#BBA9DC",  # Lavender
        "#7394D0",  # Cornflower
        "#9AD3C2",  # Seafoam
        "#F3EBAE",  # Pale lemon
        "#F5F3F1",  # Soft white
        "#BCBEC4",  # Dove gray
        "#9C8A8A",  # Rose taupe
        "#536485",  # Slate blue
    ),
    SubSeason.COOL_SUMMER: (
        "#5382BD",  # French blue
        "#B53C68",  # Raspberry
        "#DD8FAE",  # Rose pink
        "#A374B3",  # Orchid
        "#6B4478",  # Plum
        "#3E9488",  # Sea green
        "#9CC3E4",  # Sky blue
        "#969CD9",  # Periwinkle
        "#F2F2F4",  # Soft white
        "#97A3AF",  # Blue gray
        "#5B6470",  # Slate
        "#2E3C61",  # Navy
    ),
    SubSeason.SOFT_SUMMER: (
        "#C48E98",  # Dusty rose
        "#97708C",  # Mauve
        "#7E4253",  # Soft burgundy
        "#7E9BB8",  # Dusty blue
        "#B0A6C4",  # Lavender gray
        "#96AE9E",  # Sage
        "#4F8083",  # Muted teal
        "#E2C4C6",  # Shell pink
        "#ECE8E3",  # Oyster
        "#A1958E",  # Mushroom
        "#686A70",  # Pewter
        "#3B4760",  # Smoky navy
    ),
    SubSeason.SOFT_AUTUMN: (
        "#C07A5E",  # Soft terracotta
        "#E0A491",  # Salmon
        "#9E5A58",  # Rosewood
        "#D2B26E",  # Soft gold
        "#9FAA86",  # Sage
        "#73764A",  # Olive
        "#4F8582",  # Soft teal
        "#637F9B",  # Dusty denim
        "#EFE5D2",  # Ecru
        "#BF9F80",  # Light camel
        "#887769",  # Taupe
        "#5E463A",  # Cocoa
    ),
    SubSeason.WARM_AUTUMN: (
        "#B04E24",  # Rust
        "#DC7C2C",  # Pumpkin
        "#D0A125",  # Mustard
        "#932E25",  # Brick red
        "#7C8434",  # Moss
        "#37592F",  # Forest green
        "#1B7473",  # Teal
        "#E58C70",  # Warm salmon
        "#F3E5C6",  # Cream
        "#B88F5C",  # Camel
        "#7D4F28",  # Saddle brown
        "#47301F",  # Coffee
    ),
    SubSeason.DEEP_AUTUMN: (
        "#701F24",  # Oxblood
        "#B8382A",  # Tomato red
        "#C4641F",  # Burnt orange
        "#C19A2E",  # Antique gold
        "#57582A",  # Dark olive
        "#1F4733",  # Pine
        "#125C68",  # Deep teal
        "#4F2847",  # Aubergine
        "#EEDFC2",  # Cream
        "#8C5630",  # Cognac
        "#33231C",  # Espresso
        "#1E2C48",  # Ink navy
    ),
    SubSeason.DEEP_WINTER: (
        "#6B1733",  # Burgundy
        "#BE1730",  # True red
        "#AD1F72",  # Magenta
        "#4F2582",  # Royal purple
        "#1B4CA3",  # Sapphire
        "#05704F",  # Emerald
        "#0B5361",  # Deep teal
        "#F3DBE7",  # Icy pink
        "#FFFFFF",  # White
        "#45474D",  # Charcoal
        "#172043",  # Midnight navy
        "#121214",  # Black
    ),
    SubSeason.COOL_WINTER: (
        "#2450BE",  # Royal blue
        "#CE2B88",  # Fuchsia
        "#BA123A",  # Cherry red
        "#6A329F",  # Violet
        "#04866A",  # Emerald
        "#1A8CCB",  # Cerulean
        "#C6E0F5",  # Icy blue
        "#F3CFE3",  # Icy pink
        "#FFFFFF",  # White
        "#92979F",  # Cool gray
        "#18264F",  # Navy
        "#121214",  # Black
    ),
    SubSeason.BRIGHT_WINTER: (
        "#EE2D8B",  # Hot pink
        "#DA1530",  # True red
        "#1657D8",  # Cobalt
        "#8B2FB8",  # Bright purple
        "#059E66",  # Bright emerald
        "#0BB2D4",  # Turquoise
        "#F7EA48",  # Lemon
        "#D8CCF2",  # Icy violet
        "#FFFFFF",  # White
        "#B4B8BE",  # Silver
        "#17245A",  # Navy
        "#121214",  # Black
    ),
}
