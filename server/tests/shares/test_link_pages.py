import pytest

from tests.support.clients import get_json


async def test_page_links_to_the_app(anonymous_client, token):
    assert f'href="earmark://s/{token}"' in (await anonymous_client.get(f"/s/{token}")).text


async def test_page_is_the_same_for_active_and_unknown_tokens(anonymous_client, token):
    active_page = (await anonymous_client.get(f"/s/{token}")).text
    unknown_page = (await anonymous_client.get("/s/unknown")).text

    assert active_page.replace(token, "unknown") == unknown_page


async def test_markup_in_token_stays_text(anonymous_client):
    page = (await anonymous_client.get('/s/"><b>')).text

    assert 'href="earmark://s/%22%3E%3Cb%3E"' in page


async def test_page_links_to_configured_store(anonymous_client, replace_settings):
    replace_settings(play_store_url="https://example.com/app?id=1&hl=en")

    page = (await anonymous_client.get("/s/unknown")).text

    assert '<a href="https://example.com/app?id=1&amp;hl=en">Get Earmark on Google Play</a>' in page


async def test_apple_association_claims_share_paths(anonymous_client, replace_settings):
    replace_settings(apple_team_id="ABCDE12345")

    association = await get_json(anonymous_client, "/.well-known/apple-app-site-association")

    assert association["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.com.earmark.app"], "components": [{"/": "/s/*"}]}
    ]


async def test_android_asset_links_name_package_and_certificate(anonymous_client, replace_settings):
    replace_settings(android_certificate_fingerprints=["AA:BB"])

    [statement] = await get_json(anonymous_client, "/.well-known/assetlinks.json")

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.earmark.app",
        "sha256_cert_fingerprints": ["AA:BB"],
    }


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
async def test_unconfigured_association_file_is_missing(anonymous_client, file_name):
    assert (await anonymous_client.get(f"/.well-known/{file_name}")).status_code == 404
