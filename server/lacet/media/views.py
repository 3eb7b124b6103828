from apiflask import APIBlueprint
from flask import Response, request

from lacet.accounts.authentication import bearer_auth, get_current_user
from lacet.media.downloads import GPX_MEDIA_TYPE, JPEG_MEDIA_TYPE, send_media
from lacet.media.sanitizing import MAX_UPLOAD_SIZE_BYTES
from lacet.media.schemas import MediaUpload, MediaUploadForm
from lacet.media.service import store_upload
from lacet.openapi import JsonObject
from lacet.rate_limits import enforce_rate_limit
from lacet.routes.access import Viewer
from lacet.settings import get_settings

blueprint = APIBlueprint("media", __name__)

CACHE_LIFETIME_S = 86_400
MULTIPART_OVERHEAD_BYTES = 10_000
FILE_RESPONSES: dict[int | str, JsonObject] = {
    200: {"description": "The file", "content": {JPEG_MEDIA_TYPE: {}, GPX_MEDIA_TYPE: {}}}
}


@blueprint.before_request
def limit_body_size() -> None:
    request.max_content_length = MAX_UPLOAD_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/media")
@blueprint.auth_required(bearer_auth)
@blueprint.input(MediaUploadForm, location="files", arg_name="form")
@blueprint.output(MediaUpload, status_code=201)
def upload_media(form: MediaUploadForm) -> MediaUpload:
    """Upload a photo (JPEG, PNG or WebP) or a GPX file."""
    user_id = get_current_user().id
    rate_limit = get_settings().media_upload_rate_limit
    enforce_rate_limit("media-upload", user_id, rate_limit, fail_open=True)
    return MediaUpload(key=store_upload(user_id, form.file.read()))


@blueprint.get("/media/<identifier:key>")
@blueprint.auth_required(bearer_auth)
@blueprint.doc(responses=FILE_RESPONSES)
def get_media(key: str) -> Response:
    """Download one of the caller's uploads, or a photo that is shown with a public route."""
    response = send_media(key, Viewer(user_id=get_current_user().id))
    response.cache_control.no_cache = None
    response.cache_control.private = True
    response.cache_control.max_age = CACHE_LIFETIME_S
    response.vary.add("Authorization")
    return response
