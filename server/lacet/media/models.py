from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lacet.clock import get_current_time
from lacet.database import Base


class MediaKind(StrEnum):
    PHOTO = "photo"
    GPX = "gpx"


class Media(Base):
    """An upload. The row outlives its file, to tell a purged key from another user's key."""

    __tablename__ = "media"

    key: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[MediaKind]
    size_bytes: Mapped[int]
    # When it was last uploaded, attached or detached.
    referenced_at: Mapped[datetime] = mapped_column(default=get_current_time)
    purged_at: Mapped[datetime | None]
