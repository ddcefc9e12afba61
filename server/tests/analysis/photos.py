"""Test photos, all made from scikit-image's public-domain portrait of an astronaut."""

from io import BytesIO

import numpy as np
from PIL import Image
from skimage import data

from huelark.analysis.measurement.linear_rgb import decode_srgb, encode_srgb


def load_portrait():
    """Return the head and shoulders at 768 × 768, with the eyes at (318, 303) and (450, 309)."""
    return Image.fromarray(data.astronaut()).crop((97, 0, 353, 256)).resize((768, 768))


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **{"quality": 92, **options})
    return buffer.getvalue()


def apply_gains(image, gains):
    """Simulate other light: multiply linear RGB by a number or by one number for each channel."""
    return Image.fromarray(encode_srgb(decode_srgb(np.asarray(image)) * np.array(gains)))


def upload_photo(client, photo_data):
    return client.post("/analysis", files={"photo": ("photo.jpg", photo_data, "image/jpeg")})
