from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from lacet.database import Base
from lacet.places.enums import PlaceKind


class IndexedPlace(Base):
    __tablename__ = "places"
    __table_args__ = (
        # Without a pending list, searches are as fast right after an import as after a vacuum.
        Index(None, "lexemes", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    region: Mapped[str] = mapped_column(primary_key=True)
    source_id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    normalized_name: Mapped[str]
    lexemes: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    kind: Mapped[PlaceKind]
    lat: Mapped[float]
    lon: Mapped[float]
    elevation_m: Mapped[int | None]
    importance: Mapped[float]


class PlaceWord(Base):
    """The dictionary that corrects typos. A word that no place uses any longer is harmless."""

    __tablename__ = "place_words"

    # Byte order, so that the words with a given prefix form one range of the index.
    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
