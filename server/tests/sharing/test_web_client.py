import pytest

pytestmark = pytest.mark.usefixtures("dist_directory")

BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml,*/*;q=0.8"}
CLIENT_ROOT = '<div id="root">'


def get_policy_directives(response):
    directives = response.headers["Content-Security-Policy"].split("; ")
    return dict(directive.split(" ", 1) for directive in directives)


@pytest.mark.parametrize(
    "path", ["/", "/pick", "/analyze", "/profiles", "/history", "/settings", "/c/3366CC"]
)
def test_client_route_serves_the_page(client, path):
    response = client.get(path)

    assert response.status_code == 200
    assert CLIENT_ROOT in response.text


@pytest.mark.parametrize("path", ["/", "/c/3366CC", "/favicon.svg", "/palette-images/3366CC.png"])
def test_head_request_succeeds(client, path):
    assert client.head(path).status_code == 200


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/assets/index-B1a2c3.js", "public, max-age=31536000, immutable"),
        ("/favicon.svg", "no-cache"),
        ("/sw.js", "no-cache"),
        ("/", "no-cache"),
    ],
)
def test_only_hashed_files_are_cached_without_revalidation(client, path, expected):
    assert client.get(path).headers["Cache-Control"] == expected


def test_service_worker_has_the_media_type_that_browsers_require(client):
    assert client.get("/sw.js").headers["Content-Type"].startswith("text/javascript")


def test_page_that_the_service_worker_caches_has_the_policy_of_the_live_page(client):
    response = client.get("/index.html", follow_redirects=False)

    assert response.status_code == 200
    assert get_policy_directives(response) == get_policy_directives(client.get("/"))


def test_unchanged_file_is_not_sent_again(client):
    etag = client.get("/favicon.svg").headers["ETag"]

    assert client.get("/favicon.svg", headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize("path", ["/unknown", "/pick/unknown", "/unknown.html", "/assets/"])
def test_unknown_path_gives_a_browser_the_page_with_status_404(client, path):
    response = client.get(path, headers=BROWSER_HEADERS)

    assert response.status_code == 404
    assert CLIENT_ROOT in response.text


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/unknown"), ("GET", "/assets/old.js"), ("POST", "/unknown")]
)
def test_unknown_path_gives_an_api_client_the_json_404(client, method, path):
    response = client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_api_route_keeps_its_405(client):
    assert client.get("/feedback").status_code == 405


@pytest.mark.parametrize(
    "path", ["/%2e%2e/private.txt", "/assets/..%2f..%2fprivate.txt", "/.hidden.txt", "/a%00.txt"]
)
def test_files_outside_the_build_and_hidden_files_are_not_served(client, dist_directory, path):
    (dist_directory.parent / "private.txt").write_text("private")
    (dist_directory / ".hidden.txt").write_text("private")

    assert client.get(path).status_code == 404


def test_policy_allows_only_own_scripts(client):
    directives = get_policy_directives(client.get("/"))

    assert directives.get("script-src", directives["default-src"]) == "'self'"


@pytest.mark.parametrize(
    ("allow_private_feed_hosts", "expected"),
    [(False, "'self' https: blob: data:"), (True, "'self' https: blob: data: http:")],
)
def test_policy_allows_http_images_only_with_private_feed_hosts(
    client, override_settings, allow_private_feed_hosts, expected
):
    override_settings(allow_private_feed_hosts=allow_private_feed_hosts)

    assert get_policy_directives(client.get("/"))["img-src"] == expected


def test_missing_build_is_reported_with_the_build_command(client, override_settings, tmp_path):
    override_settings(web_dist_directory=tmp_path / "missing")

    response = client.get("/")

    assert response.status_code == 503
    assert "npm run build" in response.json()["message"]


def test_missing_build_leaves_the_api_running(client, override_settings, tmp_path):
    override_settings(web_dist_directory=tmp_path / "missing")

    assert client.get("/health").status_code == 200
