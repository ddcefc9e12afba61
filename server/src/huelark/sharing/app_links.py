"""The association files with which iOS and Android open `/c/...` links in the app."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from huelark.config import get_settings
from huelark.errors import NotFoundError

router = APIRouter(prefix="/.well-known")

_CACHE_HEADERS = {"Cache-Control": "public, max-age=3600"}


@router.api_route("/apple-app-site-association", methods=["GET", "HEAD"])
async def get_apple_association() -> JSONResponse:
    app_id = get_settings().ios_app_id
    if not app_id:
        raise NotFoundError("IOS_APP_ID is not set.")
    details = [{"appIDs": [app_id], "components": [{"/": "/c/*"}]}]
    return JSONResponse({"applinks": {"details": details}}, headers=_CACHE_HEADERS)


@router.api_route("/assetlinks.json", methods=["GET", "HEAD"])
async def get_android_association() -> JSONResponse:
    settings = get_settings()
    if not settings.android_package_name or not settings.android_cert_fingerprints:
        raise NotFoundError("ANDROID_PACKAGE_NAME and ANDROID_CERT_FINGERPRINTS are not both set.")
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.android_package_name,
            # Android accepts only upper-case fingerprints.
            "sha256_cert_fingerprints": list(map(str.upper, settings.android_cert_fingerprints)),
        },
    }
    return JSONResponse([statement], headers=_CACHE_HEADERS)
