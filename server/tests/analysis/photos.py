"""Test photos, all made from scikit-image's public-domain portrait of an astronaut."""

import numpy as np
from PIL import Image, ImageDraw
from skimage import data

from huelark.analysis.measurement.linear_rgb import decode_srgb, encode_srgb

EYE_CENTERS = ((320, 305), (450, 311))
SKIN_RGB = (222, 190, 162)
_HEAD_OUTLINE = (
    *((160, 215), (185, 140), (290, 55), (410, 30), (530, 75), (605, 165), (625, 270), (560, 395)),
    *((520, 390), (512, 250), (380, 240), (265, 240), (240, 365), (175, 310)),
)


def load_portrait():
    """Return the head and shoulders at 768 × 768, with the eyes at EYE_CENTERS."""
    return Image.fromarray(data.astronaut()).crop((97, 0, 353, 256)).resize((768, 768))


def apply_gains(image, gains):
    """Simulate other light: multiply linear RGB by a number or by one number for each channel."""
    return Image.fromarray(encode_srgb(decode_srgb(np.asarray(image)) * np.array(gains)))


def cover_hair(image, rgb):
    covered = image.copy()
    ImageDraw.Draw(covered).polygon(_HEAD_OUTLINE, fill=rgb)
    return covered


def recolor_hair(image, gains):
    """Keep the strands of the hair and replace its color with gray multiplied by `gains`."""
    mask = Image.new("1", image.size)
    ImageDraw.Draw(mask).polygon(_HEAD_OUTLINE, fill=1)
    return Image.composite(apply_gains(image.convert("L").convert("RGB"), gains), image, mask)


def draw_ellipse(image, rgb, box):
    covered = image.copy()
    ImageDraw.Draw(covered).ellipse(box, fill=rgb)
    return covered


def cover_eyes(image, rgb, width, height):
    covered = image.copy()
    for x, y in EYE_CENTERS:
        box = (x - width / 2, y - height / 2, x + width / 2, y + height / 2)
        ImageDraw.Draw(covered).ellipse(box, fill=rgb)
    return covered


def cover_lower_face(image, rgb, top):
    covered = image.copy()
    outline = ((255, top), (515, top + 10), (490, 480), (385, 545), (275, 475))
    ImageDraw.Draw(covered).polygon(outline, fill=rgb)
    return covered


def create_group_photo(first_side, second_side):
    """Return two copies of the portrait, resized to the given sides, in a 1024 × 768 photo."""
    photo = Image.new("RGB", (1024, 768), "gray")
    photo.paste(load_portrait().resize((first_side, first_side)), (0, 128))
    photo.paste(load_portrait().resize((second_side, second_side)), (1024 - second_side, 128))
    return photo


def upload_photo(client, photo_data):
    return client.post("/analysis", files={"photo": ("photo.jpg", photo_data, "image/jpeg")})
