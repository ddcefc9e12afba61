"""The web version and its shared links. These routes are not part of the JSON API."""

from http import HTTPStatus

import limits
from fastapi import APIRouter, Depends, Request, Response
from fastapi.routing import APIRoute
from starlette.requests import HTTPConnection
from starlette.routing import Match
from starlette.types import Scope

from huelark.config import get_settings
from huelark.errors import NotFoundError
from huelark.products.limits import MAX_COLOR_COUNT
from huelark.rate_limit import create_rate_limit
from huelark.sharing import app_links
from huelark.sharing.link_preview import render_search_tags, render_site_tags
from huelark.sharing.links import parse_color_slug
from huelark.sharing.palette_image import render_palette_image
from huelark.sharing.web_client import create_file_response, create_page_response

# The routes of the client in web/, apart from `/c/...`.
CLIENT_PATHS = ("/", "/pick", "/analyze", "/profiles", "/history", "/settings")

# Link preview crawlers and uptime monitors also send HEAD.
_READ_METHODS = ["GET", "HEAD"]

limit_palette_image_rate = create_rate_limit("palette_image", limits.parse("120/minute"))


class NavigationRoute(APIRoute):
    """Matches only a browser's page request, so that API clients keep the JSON 404 and 405."""

    def matches(self, scope: Scope) -> tuple[Match, Scope]:
        if scope.get("method") in _READ_METHODS and _accepts_html(HTTPConnection(scope)):
            return super().matches(scope)
        return Match.NONE, {}


def get_client_page(request: Request) -> Response:
    return create_page_response(render_site_tags(_get_origin(request), request.scope["path"]))


def get_not_found_page() -> Response:
    """The client draws its "not found" screen; the status is for crawlers."""
    return create_page_response('<meta name="robots" content="noindex">', HTTPStatus.NOT_FOUND)


router = APIRouter(include_in_schema=False)
router.include_router(app_links.router)
for client_path in CLIENT_PATHS:
    router.add_api_route(client_path, get_client_page, methods=_READ_METHODS)


@router.api_route("/c/{slug:path}", methods=_READ_METHODS)
def get_search_page(request: Request, slug: str) -> Response:
    colors = parse_color_slug(slug.removesuffix("/"))
    if colors is None:
        return get_not_found_page()
    return create_page_response(render_search_tags(_get_origin(request), colors))


@router.api_route(
    "/palette-images/{slug}.png",
    methods=_READ_METHODS,
    dependencies=[Depends(limit_palette_image_rate)],
)
def get_palette_image(slug: str) -> Response:
    colors = parse_color_slug(slug)
    if colors is None:
        raise NotFoundError(f"Expected 1 to {MAX_COLOR_COUNT} colors as RRGGBB-RRGGBB: {slug!r}")
    return Response(
        render_palette_image(colors),
        media_type="image/png",
        headers={"Cache-Control": "public, max-age=604800"},
    )


@router.api_route("/{stem:path}.{extension}", methods=_READ_METHODS)
async def get_client_file(request: Request, stem: str, extension: str) -> Response:
    file_path = f"{stem}.{extension}"
    if response := await create_file_response(request, file_path):
        return response
    if _accepts_html(request):
        return get_not_found_page()
    raise NotFoundError(f"The web version has no file {file_path!r}.")


router.add_api_route(
    "/{path:path}", get_not_found_page, methods=_READ_METHODS, route_class_override=NavigationRoute
)


def _accepts_html(connection: HTTPConnection) -> bool:
    return "text/html" in connection.headers.get("accept", "")


def _get_origin(request: Request) -> str:
    return get_settings().public_url or str(request.base_url).rstrip("/")
