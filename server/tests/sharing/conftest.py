import pytest


@pytest.fixture
def dist_directory(tmp_path, override_settings):
    """A minimal Vite build that WEB_DIST_DIRECTORY points at."""
    directory = tmp_path / "dist"
    (directory / "assets").mkdir(parents=True)
    (directory / "index.html").write_text(
        '<html><head><!--link-preview--></head><body><div id="root"></div></body></html>'
    )
    (directory / "assets" / "index-B1a2c3.js").write_text("export {};")
    (directory / "sw.js").write_text("self.skipWaiting();")
    (directory / "favicon.svg").write_text("<svg/>")
    override_settings(web_dist_directory=directory)
    return directory
