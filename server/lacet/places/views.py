from apiflask import APIBlueprint

from lacet.accounts.authentication import bearer_auth
from lacet.places.schemas import PlaceQuery, PlaceResults
from lacet.places.service import search_places

blueprint = APIBlueprint("places", __name__)


@blueprint.get("/places")
@blueprint.auth_required(bearer_auth)
@blueprint.input(PlaceQuery, location="query", arg_name="query")
@blueprint.output(PlaceResults)
def get_places(query: PlaceQuery) -> PlaceResults:
    """Search places by name, best match first."""
    return PlaceResults(places=search_places(query.q, query.center))
