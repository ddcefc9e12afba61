from io import BytesIO


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **{"quality": 90, **options})
    return output.getvalue()
