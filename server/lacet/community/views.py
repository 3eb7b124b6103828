from uuid import UUID

from apiflask import APIBlueprint

from lacet.accounts.authentication import bearer_auth, get_current_user
from lacet.community.public_routes import get_public_route
from lacet.community.schemas import CommunityPage, CommunityQuery, PublicRoute
from lacet.community.search import search_routes
from lacet.routes.access import Viewer

blueprint = APIBlueprint("community", __name__)


@blueprint.get("/community")
@blueprint.auth_required(bearer_auth)
@blueprint.input(CommunityQuery, location="query", arg_name="query")
@blueprint.output(CommunityPage)
def search_community(query: CommunityQuery) -> CommunityPage:
    """List the public routes that start within 25 km, nearest first, 50 a page."""
    return search_routes(query, Viewer(user_id=get_current_user().id))


@blueprint.get("/community/<uuid:route_id>")
@blueprint.auth_required(bearer_auth)
@blueprint.output(PublicRoute)
def get_community_route(route_id: UUID) -> PublicRoute:
    """Read a public route."""
    return get_public_route(Viewer(user_id=get_current_user().id), route_id)
