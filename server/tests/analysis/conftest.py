import pytest

from huelark.analysis.measurement.face_models import FaceModels
from huelark.analysis.pipeline import analyze_photo
from tests.analysis.photos import load_portrait
from tests.images.encoding import encode_image


@pytest.fixture(scope="session")
def analyze_image():
    """Analyze a Pillow image in this process. Keyword arguments go to the encoder."""
    models = FaceModels()
    return lambda image, **options: analyze_photo(encode_image(image, **options), models)


@pytest.fixture(scope="session")
def portrait():
    return load_portrait()


@pytest.fixture(scope="session")
def portrait_analysis(analyze_image, portrait):
    return analyze_image(portrait)
