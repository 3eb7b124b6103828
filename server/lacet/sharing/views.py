"""Everything that a share token opens, with or without an account."""

from http import HTTPStatus

from apiflask import APIBlueprint, abort
from flask import Response, render_template, request, send_file
from werkzeug.utils import secure_filename

from lacet.accounts.authentication import find_current_user
from lacet.adapters import get_adapters
from lacet.client_address import get_client_network
from lacet.community.public_routes import RouteNotAvailableError, get_public_route
from lacet.community.schemas import PublicRoute
from lacet.database import db
from lacet.media.downloads import JPEG_MEDIA_TYPE, send_gpx, send_media
from lacet.rate_limits import enforce_rate_limit
from lacet.routes.access import Viewer
from lacet.settings import get_settings
from lacet.sharing.fonts import FONT_PATHS
from lacet.sharing.formatting import format_distance, format_elevation
from lacet.sharing.gpx import write_gpx
from lacet.sharing.map_picture import render_map_picture
from lacet.sharing.profile import build_elevation_profile
from lacet.sharing.viewport import PictureSize
from lacet.urls import get_public_origin

blueprint = APIBlueprint(
    "sharing",
    __name__,
    template_folder="templates",
    static_folder="static",
    static_url_path="/share-assets",
)
blueprint.add_app_template_filter(format_distance, "distance")
blueprint.add_app_template_filter(format_elevation, "elevation")

PICTURE_SIZES = {"map": PictureSize(1080, 1080), "preview": PictureSize(1200, 630)}
FONT_CACHE_LIFETIME_S = 30 * 86_400
# A revoked link must stop working at once, and its token must reach no other site.
SHARE_LINK_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; style-src 'self'; font-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


@blueprint.before_request
def enforce_share_link_rate_limit() -> None:
    if _has_share_token():
        rate_limit = get_settings().share_link_rate_limit
        enforce_rate_limit("share-link", get_client_network(), rate_limit, fail_open=True)


@blueprint.after_request
def add_share_link_headers(response: Response) -> Response:
    if _has_share_token():
        response.headers.update(SHARE_LINK_HEADERS)
    return response


@blueprint.get("/shared/<identifier:token>")
@blueprint.output(PublicRoute)
def get_shared_route(token: str) -> PublicRoute:
    """Read the route of a share link. An optional bearer token only decides `isOwn`."""
    user = find_current_user()
    return get_public_route(Viewer(user_id=user.id if user else None, share_token=token))


@blueprint.get("/s/<identifier:token>")
@blueprint.doc(hide=True)
def get_share_page(token: str) -> Response:
    try:
        route = get_public_route(Viewer(share_token=token))
    except RouteNotAvailableError:
        return Response(render_template("sharing/unavailable.html"), HTTPStatus.NOT_FOUND)
    page = render_template(
        "sharing/route.html",
        route=route,
        token=token,
        origin=get_public_origin(),
        picture_sizes=PICTURE_SIZES,
        profile=build_elevation_profile(route.points),
    )
    return Response(page)


@blueprint.get("/s/<identifier:token>/<any(map, preview):name>.jpg")
@blueprint.doc(hide=True)
def get_share_picture(token: str, name: str) -> Response:
    rate_limit = get_settings().share_picture_rate_limit
    enforce_rate_limit("share-picture", get_client_network(), rate_limit, fail_open=True)
    route = get_public_route(Viewer(share_token=token))
    # Returns the connection to the pool before awaiting the tile source.
    db.session.commit()
    picture = render_map_picture(route.points, PICTURE_SIZES[name], get_adapters().tile_source)
    return Response(picture, mimetype=JPEG_MEDIA_TYPE)


@blueprint.get("/s/<identifier:token>/photos/<identifier:key>")
@blueprint.doc(hide=True)
def get_share_photo(token: str, key: str) -> Response:
    return send_media(key, Viewer(share_token=token))


@blueprint.get("/s/<identifier:token>/route.gpx")
@blueprint.doc(hide=True)
def get_share_gpx(token: str) -> Response:
    route = get_public_route(Viewer(share_token=token))
    file_stem = secure_filename(route.name) or "parcours"
    return send_gpx(write_gpx(route.name, route.description, route.points), f"{file_stem}.gpx")


@blueprint.get("/share-assets/fonts/<name>.ttf")
@blueprint.doc(hide=True)
def get_font(name: str) -> Response:
    if name not in FONT_PATHS:
        abort(HTTPStatus.NOT_FOUND)
    return send_file(FONT_PATHS[name], "font/ttf", max_age=FONT_CACHE_LIFETIME_S)


def _has_share_token() -> bool:
    return "token" in (request.view_args or {})
