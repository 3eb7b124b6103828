"""Which test account owns which route of the demo region."""

from dataclasses import dataclass

from lacet.routes.enums import Visibility

LAC_NOIR = "lac-noir.jpg"
LAC_VERDET = "lac-verdet-le-soir.jpg"
RIDGES = "cretes-depuis-le-dome-de-la-buffe.jpg"
AUTUMN_PEAK = "pic-de-l-arvette-en-automne.jpg"


@dataclass(frozen=True)
class SeedRoute:
    """`name` and `description` default to those of the GPX file."""

    file_stem: str
    age_days: int
    photo_names: tuple[str, ...] = ()
    visibility: Visibility = Visibility.PUBLIC
    name: str | None = None
    description: str | None = None


# Each GPX file is public exactly once.
SEED_ROUTES_BY_EMAIL = {
    "julien@example.com": [
        SeedRoute("col-des-chamois-par-le-lac-noir", 34, (LAC_NOIR,)),
        SeedRoute("montee-seche-de-l-alpette", 41, (AUTUMN_PEAK,)),
        SeedRoute("traversee-des-aubrets-a-valsenne", 58),
        SeedRoute("sommet-des-vernes", 77),
    ],
    "maelle@example.com": [
        SeedRoute("lac-verdet", 45, (LAC_VERDET,)),
        SeedRoute("du-bessay-a-pont-clavel", 52, (RIDGES, LAC_VERDET)),
        SeedRoute("refuge-de-l-etoile", 66),
        SeedRoute("refuge-de-valsenne", 88),
    ],
    "samir@example.com": [
        SeedRoute("la-vallee-en-gravel", 37),
        SeedRoute("les-trois-villages-a-velo", 61),
        SeedRoute("tour-des-alpages-a-vtt", 83, (AUTUMN_PEAK,)),
    ],
    "helene@example.com": [
        SeedRoute("granges-de-l-aigle-en-raquettes", 21),
        SeedRoute("les-bords-de-la-verence", 49),
        SeedRoute("balcon-de-st-aubin", 70),
        SeedRoute("chalets-de-l-alpe", 95),
    ],
    "camille@example.com": [
        SeedRoute("boucle-des-lacs", 1, (LAC_NOIR, RIDGES, LAC_VERDET)),
        SeedRoute("trail-des-cretes-de-charvet", 3, (RIDGES,)),
        SeedRoute("les-trois-villages-a-velo", 5, visibility=Visibility.PRIVATE),
        SeedRoute("dome-de-la-buffe-au-couchant", 7, (RIDGES, AUTUMN_PEAK)),
        SeedRoute("granges-de-l-aigle-en-raquettes", 10, visibility=Visibility.PRIVATE),
        SeedRoute(
            "lac-verdet",
            14,
            (LAC_VERDET,),
            Visibility.LINK,
            name="Bivouac au lac Verdet",
            description=(
                "Rendez-vous samedi à 14\u00a0h au parking du Bessay. On plante la tente près du"
                " refuge et on redescend le lendemain par les Essarts. J’apporte le réchaud."
            ),
        ),
        SeedRoute(
            "la-vallee-en-gravel",
            20,
            visibility=Visibility.PRIVATE,
            name="Gravel du matin avec Samir",
            description="Départ à la fraîche, vent de face jusqu’à St-Aubin, et aucune crevaison.",
        ),
        SeedRoute("col-des-chamois-par-le-lac-noir", 26, visibility=Visibility.PRIVATE),
        SeedRoute(
            "montee-seche-de-l-alpette",
            33,
            (AUTUMN_PEAK,),
            Visibility.LINK,
            name="Chrono à l’Alpette",
            description="Départ trop rapide, payé cher après la cabane de Montfroid. À refaire.",
        ),
        SeedRoute("refuge-de-l-etoile", 47, visibility=Visibility.PRIVATE),
    ],
}
