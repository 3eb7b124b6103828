from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Double, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lacet.accounts.models import User
from lacet.database import Base
from lacet.geo.schemas import Bbox
from lacet.routes.enums import RouteKind, Sport, Visibility


class StoredTrack(Base):
    """Validated JSON in the API's format, kept as text so that a sync sends it without parsing."""

    __tablename__ = "route_tracks"

    route_id: Mapped[UUID] = mapped_column(
        ForeignKey("routes.id", ondelete="CASCADE"), primary_key=True
    )
    points_json: Mapped[str]
    waypoints_json: Mapped[str]


class StoredRoute(Base):
    __tablename__ = "routes"
    __table_args__ = (
        UniqueConstraint("owner_id", "revision"),
        Index(
            "ix_routes_awaiting_purge",
            "deleted_at",
            postgresql_where=text("deleted_at IS NOT NULL AND point_count > 0"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    revision: Mapped[int] = mapped_column(BigInteger)
    conflict_route_id: Mapped[UUID | None]

    content_edit_id: Mapped[UUID]
    name: Mapped[str]
    sport: Mapped[Sport]
    description: Mapped[str]
    kind: Mapped[RouteKind]
    point_count: Mapped[int]
    distance_m: Mapped[float]
    climb_m: Mapped[float | None]
    descent_m: Mapped[float | None]
    duration_s: Mapped[float | None]
    bbox: Mapped[Bbox] = mapped_column(ARRAY(Double, as_tuple=True))
    start_geohash: Mapped[str]
    # No foreign key: a copy outlives its source.
    source_route_id: Mapped[UUID | None]
    file_key: Mapped[str | None]
    photo_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    # From the server's clock, unlike `created_at` and `updated_at`: it schedules the purge.
    deleted_at: Mapped[datetime | None]

    visibility_edit_id: Mapped[UUID]
    visibility: Mapped[Visibility]
    is_privacy_trim_enabled: Mapped[bool]
    share_token: Mapped[str | None] = mapped_column(unique=True)

    owner: Mapped[User] = relationship()
    track: Mapped[StoredTrack] = relationship()


class RecordedEdit(Base):
    """An edit id that the server has received or generated: a write that repeats it is ignored."""

    __tablename__ = "route_edits"

    route_id: Mapped[UUID] = mapped_column(
        ForeignKey("routes.id", ondelete="CASCADE"), primary_key=True
    )
    edit_id: Mapped[UUID] = mapped_column(primary_key=True)
