"""The files that let iOS and Android open share links in the app."""

from apiflask import APIBlueprint
from flask import Response, jsonify

from lacet.settings import get_settings

blueprint = APIBlueprint("association", __name__, url_prefix="/.well-known", enable_openapi=False)

# The first match wins: the page opens the app, but its photos and GPX stay in the browser.
IOS_PATH_COMPONENTS = [{"/": "/s/*/*", "exclude": True}, {"/": "/s/*"}]


@blueprint.get("/apple-app-site-association")
def get_ios_association() -> Response:
    app_id = get_settings().ios_app_id
    details = [{"appIDs": [app_id], "components": IOS_PATH_COMPONENTS}] if app_id else []
    return jsonify({"applinks": {"details": details}})


@blueprint.get("/assetlinks.json")
def get_android_association() -> Response:
    settings = get_settings()
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.android_package,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        },
    }
    return jsonify([statement] if settings.android_package else [])
