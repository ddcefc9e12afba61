import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_apple_file_claims_only_shared_links(client, override_settings):
    override_settings(ios_app_id="TEAM123456.com.huelark.app")

    response = client.get(APPLE_PATH)

    assert response.headers["Content-Type"] == "application/json"
    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.com.huelark.app"], "components": [{"/": "/c/*"}]}
    ]


def test_android_file_lists_every_fingerprint(client, override_settings):
    override_settings(
        android_package_name="com.huelark.app", android_cert_fingerprints="aa:01, BB:02"
    )

    [statement] = client.get(ANDROID_PATH).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.huelark.app",
        "sha256_cert_fingerprints": ["AA:01", "BB:02"],
    }


@pytest.mark.parametrize(
    ("path", "setting_name"), [(APPLE_PATH, "IOS_APP_ID"), (ANDROID_PATH, "ANDROID_PACKAGE_NAME")]
)
def test_unconfigured_file_is_a_404_that_names_the_setting(client, path, setting_name):
    response = client.get(path)

    assert response.status_code == 404
    assert setting_name in response.json()["message"]
