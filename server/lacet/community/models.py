from uuid import UUID

from sqlalchemy import Double, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from lacet.database import Base
from lacet.geo.schemas import Bbox
from lacet.routes.enums import Sport


class CommunityListing(Base):
    """The search entry of a public route. Its geometry comes from the public track."""

    __tablename__ = "community_listings"
    __table_args__ = (
        # Holds every column that search filters or sorts on, for index-only scans.
        Index(
            "ix_community_listings_start_geohash",
            "start_geohash",
            postgresql_include=[
                "start_lat",
                "start_lon",
                "sport",
                "distance_m",
                "climb_m",
                "route_id",
            ],
        ),
    )

    route_id: Mapped[UUID] = mapped_column(
        ForeignKey("routes.id", ondelete="CASCADE"), primary_key=True
    )
    # In byte order, the geohashes that share a prefix are one range of the index.
    start_geohash: Mapped[str] = mapped_column(Text(collation="C"))
    start_lat: Mapped[float]
    start_lon: Mapped[float]
    sport: Mapped[Sport]
    distance_m: Mapped[float]
    climb_m: Mapped[float | None]
    descent_m: Mapped[float | None]
    bbox: Mapped[Bbox] = mapped_column(ARRAY(Double, as_tuple=True))
    preview_polyline: Mapped[str]
