"""The public pages that make https://<server>/s/<token> open the app."""

import html
from importlib.resources import files
from string import Template
from urllib.parse import quote

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from earmark.billing.stores import APPLICATION_ID
from earmark.dependencies import AppSettings
from earmark.errors import ApiError, ErrorCode

PAGE_TEMPLATE = Template(files("earmark.shares").joinpath("link_page.html").read_text("utf-8"))
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    # The page's URL holds the token.
    "Referrer-Policy": "no-referrer",
}

router = APIRouter(include_in_schema=False)


@router.get("/s/{token}")
async def get_link_page(token: str, settings: AppSettings) -> HTMLResponse:
    """Render the same page for any token, so that it reveals nothing about a song."""
    store_urls = {"the App Store": settings.app_store_url, "Google Play": settings.play_store_url}
    page = PAGE_TEMPLATE.substitute(
        app_url=f"earmark://s/{quote(token, safe='')}",
        store_links="".join(
            f'<a href="{html.escape(str(url))}">Get Earmark on {store_name}</a>'
            for store_name, url in store_urls.items()
            if url is not None
        ),
    )
    return HTMLResponse(page, headers=PAGE_HEADERS)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_app_site_association(settings: AppSettings) -> dict[str, object]:
    if settings.apple_team_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, "APPLE_TEAM_ID is not configured")
    app_id = f"{settings.apple_team_id}.{APPLICATION_ID}"
    return {"applinks": {"details": [{"appIDs": [app_id], "components": [{"/": "/s/*"}]}]}}


@router.get("/.well-known/assetlinks.json")
async def get_android_asset_links(settings: AppSettings) -> list[dict[str, object]]:
    if not settings.android_certificate_fingerprints:
        raise ApiError(ErrorCode.NOT_FOUND, "ANDROID_CERTIFICATE_FINGERPRINTS is not configured")
    return [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": APPLICATION_ID,
                "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
            },
        }
    ]
