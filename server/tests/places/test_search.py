import pytest

from lacet.geo.distance import Position
from lacet.places.enums import PlaceKind
from lacet.places.service import MAX_RESULT_COUNT, search_places
from tests.places.builders import build_place, index_places

pytestmark = pytest.mark.usefixtures("app")

ALPS = Position(lat=45, lon=6)
BRITTANY = Position(lat=48, lon=-3)


def search_names(query: str, center: Position | None = None) -> list[str]:
    return [place.name for place in search_places(query, center)]


@pytest.mark.parametrize(
    ("name", "query"),
    [
        pytest.param("Névache", "NEVACHE", id="case and accents"),
        pytest.param("Vœuil-et-Giget", "voeuil", id="ligature"),
        pytest.param("Chamonix-Mont-Blanc", "chamonix mont blanc", id="hyphens as spaces"),
        pytest.param("Chamonix-Mont-Blanc", "montblanc", id="hyphen left out"),
        pytest.param("Val-d’Isère", "val d'isere", id="apostrophe"),
        pytest.param("Saint-Véran", "St Véran", id="St for Saint"),
        pytest.param("St-Aubin", "saint aubin", id="Saint for St"),
        pytest.param("Sainte-Foy", "ste-foy", id="Ste for Sainte"),
        pytest.param("Grenoble", "gr", id="prefix"),
        pytest.param("Le Monêtier", "le m", id="article and one letter"),
        pytest.param("Refuge des Sagnes", "sagnes refuge", id="word order"),
        pytest.param("Col du Galibier", "col de la galibier", id="wrong article"),
        pytest.param("Valcroze", "valcrose", id="substitution"),
        pytest.param("Valcroze", "valcoze", id="deletion"),
        pytest.param("Valcroze", "vallcroze", id="insertion"),
        pytest.param("Valcroze", "val croze", id="inserted space"),
        pytest.param("Lyon", "ylon", id="transposition in a short name"),
        pytest.param("Gap", "gsp", id="substitution in three letters"),
        pytest.param("Pralognan-la-Vanoise", "prelog", id="typo in a prefix"),
        pytest.param("Lac Blanc", "lca blanc", id="typo in the first word"),
        pytest.param("Aix-les-Bains", "aix lws bains", id="typo in an article"),
        pytest.param("Refuge de la Dent", "refuge de la de", id="prefix that is an article"),
        pytest.param("Mont Aiguille", "mont & aiguille:* | !'", id="tsquery operators"),
    ],
)
def test_query_finds_name(name: str, query: str) -> None:
    index_places(build_place(name), build_place("Quimper"))

    assert search_names(query) == [name]


@pytest.mark.parametrize("query", ["", " - ", "v", "xyzzy", "valcroze quimper"])
def test_query_finds_nothing(query: str) -> None:
    index_places(build_place("Valcroze"), build_place("Quimper"))

    assert search_names(query) == []


def test_query_that_transliterates_to_thousands_of_letters_finds_nothing() -> None:
    assert search_names("\N{ARABIC LIGATURE BISMILLAH AR-RAHMAN AR-RAHEEM}" * 100) == []


def test_exact_name_ranks_above_longer_names_then_typos() -> None:
    index_places(build_place("Vers"), build_place("Varsovie"), build_place("Vars"))

    assert search_names("vars") == ["Vars", "Varsovie", "Vers"]


def test_larger_town_ranks_first_among_equal_matches() -> None:
    city = build_place("Valence", population=60_000)
    index_places(build_place("Valence", population=200), city)

    assert search_places("valence", None)[0].id == city.id


def test_higher_summit_ranks_first_among_equal_matches() -> None:
    index_places(
        build_place("Mont Blanc", kind=PlaceKind.SUMMIT, elevation_m=900),
        build_place("Mont Blanc", kind=PlaceKind.SUMMIT, elevation_m=4806),
    )

    assert search_places("mont blanc", None)[0].elevation_m == 4806


@pytest.mark.parametrize("center", [ALPS, BRITTANY])
def test_place_nearest_the_map_ranks_first_among_equal_matches(center: Position) -> None:
    index_places(
        build_place("Lac Blanc", **ALPS._asdict()), build_place("Lac Blanc", **BRITTANY._asdict())
    )

    assert search_places("lac blanc", center)[0].lon == center.lon


def test_distant_hamlet_is_found_by_part_of_its_name() -> None:
    index_places(build_place("Kerguelen Vras", kind=PlaceKind.HAMLET, **BRITTANY._asdict()))

    assert search_names("kerguel", ALPS) == ["Kerguelen Vras"]


def test_distant_hamlet_is_found_by_its_full_name_among_many_similar_villages() -> None:
    villages = [build_place("Prades-le-Haut") for _ in range(MAX_RESULT_COUNT)]
    index_places(build_place("Les Praz", kind=PlaceKind.HAMLET), *villages)

    assert search_names("les praz", BRITTANY)[0] == "Les Praz"


def test_place_imported_by_two_regions_is_listed_once() -> None:
    place = build_place("Col Agnel")
    index_places(place, region="france")
    index_places(place, region="italy")

    assert search_names("agnel") == ["Col Agnel"]


def test_result_count_is_limited() -> None:
    index_places(*(build_place("Villard") for _ in range(MAX_RESULT_COUNT + 1)))

    assert len(search_names("villard")) == MAX_RESULT_COUNT
