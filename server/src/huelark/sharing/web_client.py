"""Responses that serve the built web client from WEB_DIST_DIRECTORY."""

from http import HTTPStatus

from fastapi import Request, Response
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from starlette.exceptions import HTTPException

from huelark.config import get_settings
from huelark.errors import ApiError

LINK_PREVIEW_PLACEHOLDER = "<!--link-preview-->"

# Vite puts a content hash in the name of every file that it writes there.
_HASHED_FILE_PREFIX = "assets/"


class WebClientNotBuiltError(ApiError):
    status_code = 503
    code = "web_client_not_built"
    message = (
        "WEB_DIST_DIRECTORY has no index.html. Build the web version with "
        "`npm run build --workspace web`, or set WEB_DIST_DIRECTORY to an existing build."
    )


def create_page_response(link_preview_tags: str, status_code: int = HTTPStatus.OK) -> HTMLResponse:
    # Read for each request, so that a new build is served without a restart.
    try:
        page = (get_settings().web_dist_directory / "index.html").read_text("utf-8")
    except (FileNotFoundError, NotADirectoryError) as error:
        raise WebClientNotBuiltError from error
    return HTMLResponse(
        page.replace(LINK_PREVIEW_PLACEHOLDER, link_preview_tags),
        status_code,
        {**_create_security_headers(), "Cache-Control": "no-cache"},
    )


async def create_file_response(request: Request, file_path: str) -> Response | None:
    """Return a file of the build, or None if it does not exist or is hidden."""
    if any(segment.startswith(".") for segment in file_path.split("/")):
        return None
    files = StaticFiles(directory=get_settings().web_dist_directory, check_dir=False)
    try:
        response = await files.get_response(file_path, request.scope)
    except HTTPException:
        return None
    is_hashed = file_path.startswith(_HASHED_FILE_PREFIX)
    cache_control = "public, max-age=31536000, immutable" if is_hashed else "no-cache"
    response.headers.update({**_create_security_headers(), "Cache-Control": cache_control})
    return response


def _create_security_headers() -> dict[str, str]:
    # Product images stay on the retailers' hosts. Only a private host is stored with http.
    image_sources = "'self' https: blob: data:"
    if get_settings().allow_private_feed_hosts:
        image_sources += " http:"
    directives = (
        "default-src 'self'",
        f"img-src {image_sources}",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    )
    return {
        "Content-Security-Policy": "; ".join(directives),
        "Permissions-Policy": "camera=(self), microphone=(), geolocation=()",
        # A retailer sees that a visit came from Huelark, but not which colors were searched.
        "Referrer-Policy": "strict-origin-when-cross-origin",
        "X-Content-Type-Options": "nosniff",
    }
