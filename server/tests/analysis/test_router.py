from tests.analysis.photos import encode_image, load_portrait, upload_photo


def test_analysis_returns_a_palette_for_a_portrait(client):
    response = upload_photo(client, encode_image(load_portrait()))

    assert response.status_code == 200
    assert len(response.json()["palette"]) == 12
