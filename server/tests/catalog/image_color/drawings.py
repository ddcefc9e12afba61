"""Synthetic product photos whose true color is known."""

import numpy as np
from PIL import Image, ImageDraw, ImageFilter

SIZE = (400, 500)
WHITE = "#FFFFFF"
CAP_COLORS = {"black": "#141414", "gold": "#C9A24A", "white": "#F2F2F0", "silver": "#B9BBBF"}

_SHIRT_OUTLINE = [
    *[(160, 90), (200, 110), (240, 90), (300, 110), (360, 190), (315, 220), (290, 190)],
    *[(295, 420), (105, 420), (110, 190), (85, 220), (40, 190), (100, 110)],
]


def shade_image(image, gains):
    return Image.fromarray(np.clip(np.asarray(image) * gains[..., None], 0, 255).astype(np.uint8))


def add_folds(image, depth=0.22):
    """Darken wavy bands by up to `depth`, leaving the rest near the true color, and add grain."""
    y, x = np.indices(SIZE[::-1])
    folds = (0.5 + 0.5 * np.sin(x / 17 + y / 70 + 1.5 * np.sin(y / 55))) ** 3
    return shade_image(
        image, 1 - depth * folds + np.random.default_rng(0).normal(0, 0.015, x.shape)
    )


def draw_cloth(color, *, pattern=None, pattern_color=WHITE, fold_depth=0.22):
    """Draw full-frame cloth. `pattern` is "stripes" (a third of the area), "dots" or None."""
    image = Image.new("RGB", SIZE, color)
    draw = ImageDraw.Draw(image)
    for top in range(0, SIZE[1], 60):
        if pattern == "stripes":
            draw.rectangle((0, top, SIZE[0], top + 20), pattern_color)
        if pattern == "dots":
            for left in range(20 + top % 120 // 2, SIZE[0], 60):
                draw.circle((left, top + 30), 12, pattern_color)
    return add_folds(image, fold_depth)


def draw_shirt(cloth, *, backdrop=WHITE, print_color=None):
    """Draw a T-shirt laid flat. `backdrop` is a color, an image, or None for transparency."""
    shirt = cloth.copy()
    if print_color:
        ImageDraw.Draw(shirt).rectangle((140, 160, 260, 320), print_color)
    mask = Image.new("L", SIZE)
    ImageDraw.Draw(mask).polygon(_SHIRT_OUTLINE, 255)
    if backdrop is None:
        # Exporters leave arbitrary colors under transparent pixels.
        shirt = Image.composite(shirt, Image.new("RGB", SIZE, "#00FF00"), mask)
        shirt.putalpha(mask)
        return shirt
    background = Image.new("RGB", SIZE, backdrop) if isinstance(backdrop, str) else backdrop
    return Image.composite(shirt, background, mask)


def draw_model(top_color, *, skin_color, pants_color="#26262A", top_hem=390, is_full_length=False):
    """Draw a person in a sleeveless top, cropped at the thigh unless `is_full_length`."""
    person = Image.new("RGBA", (400, 900))
    draw = ImageDraw.Draw(person)
    draw.ellipse((158, 15, 242, 110), "#3A2A20")
    draw.ellipse((166, 35, 234, 125), skin_color)
    draw.rectangle((182, 110, 218, 150), skin_color)
    draw.rounded_rectangle((125, 140, 275, 400), 25, skin_color)
    for arm in ([(135, 160), (100, 280), (98, 410)], [(265, 160), (300, 280), (302, 410)]):
        draw.line(arm, skin_color, 38, "curve")
    draw.rectangle((130, 165, 270, top_hem), top_color)
    draw.ellipse((168, 135, 232, 190), skin_color)
    draw.polygon(
        [(128, 390), (272, 390), (268, 860), (214, 860), (200, 480), (186, 860), (132, 860)],
        pants_color,
    )
    person = person.crop((-160, 0, 560, 900) if is_full_length else (0, 0, *SIZE))
    person = person.resize(SIZE)
    return Image.composite(add_folds(person.convert("RGB"), 0.12), _create_backdrop(), person)


def draw_bottle(color, *, cap_color, cap_width=80):
    """Draw a glossy nail polish bottle with a label, a shadow and a cap taller than its body."""
    image = _create_backdrop()
    ImageDraw.Draw(image).ellipse((100, 435, 330, 470), "#C8C8C8")
    image = image.filter(ImageFilter.GaussianBlur(8))
    bottle = Image.new("RGBA", SIZE)
    draw = ImageDraw.Draw(bottle)
    draw.rounded_rectangle((200 - cap_width / 2, 40, 200 + cap_width / 2, 270), 8, cap_color)
    draw.rounded_rectangle((120, 270, 280, 455), 28, "#E4E7E8")
    draw.rounded_rectangle((128, 278, 272, 438), 24, color)
    draw.rounded_rectangle((142, 292, 152, 415), 5, "#FAFAFA")
    draw.text((205, 355), "LACQUER", WHITE, anchor="mm", font_size=20)
    x = np.indices(SIZE[::-1])[1]
    shaded_bottle = shade_image(bottle.convert("RGB"), 1.02 - 0.25 * ((x - 190) / 90) ** 2)
    return Image.composite(shaded_bottle, image, bottle)


def draw_lipstick(color):
    """Draw a bullet in a gold sleeve on a black base, beside its black cap."""
    image = _create_backdrop()
    draw = ImageDraw.Draw(image)
    draw.polygon([(118, 190), (118, 70), (135, 55), (182, 115), (182, 190)], color)
    draw.rectangle((110, 190, 190, 300), CAP_COLORS["gold"])
    draw.rectangle((102, 300, 198, 450), CAP_COLORS["black"])
    draw.rectangle((220, 250, 316, 450), CAP_COLORS["black"])
    return image


def draw_glossy_bag(color):
    """Draw a patent leather bag with a broad, dim reflection across its middle."""
    image = _create_backdrop()
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((50, 130, 350, 390), 30, color)
    draw.rounded_rectangle((70, 205, 330, 300), 20, "#505052")
    return image


def draw_hand(nail_color, *, skin_color):
    """Draw four fingers with painted nails, reaching in from the bottom edge."""
    hand = Image.new("RGBA", SIZE)
    draw = ImageDraw.Draw(hand)
    draw.rectangle((60, 380, 334, 500), skin_color)
    for left, top in [(60, 150), (130, 100), (200, 120), (270, 190)]:
        draw.rounded_rectangle((left, top, left + 64, 420), 32, skin_color)
        draw.rounded_rectangle((left + 11, top + 4, left + 53, top + 70), 20, nail_color)
    return Image.composite(add_folds(hand.convert("RGB"), 0.12), _create_backdrop(), hand)


def draw_swatch(color):
    """Draw a brush stroke of polish with a specular highlight."""
    image = _create_backdrop()
    draw = ImageDraw.Draw(image)
    draw.line([(110, 330), (190, 180), (215, 320), (300, 170)], color, 64, "curve")
    draw.line([(115, 300), (170, 195)], "#FAFAFA", 6)
    return image


def _create_backdrop():
    return Image.new("RGB", SIZE, WHITE)
