import secrets
from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lacet.clock import get_current_time
from lacet.database import Base
from lacet.enums import Units

PRIVACY_TRIM_RADII_M = range(250, 401)


class SocialProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class User(Base):
    """An anonymised row outlives the purge, to answer `account_deleted` to a returning device."""

    __tablename__ = "users"
    __table_args__ = (
        Index(
            "ix_users_awaiting_purge",
            "deletion_requested_at",
            postgresql_where=text("deletion_requested_at IS NOT NULL AND purged_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    photo_key: Mapped[str | None] = mapped_column(index=True)
    units: Mapped[Units] = mapped_column(default=Units.METRIC)
    last_route_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    privacy_trim_radius_m: Mapped[int] = mapped_column(
        default=lambda: secrets.choice(PRIVACY_TRIM_RADII_M)
    )
    # Kept only to be revoked when the account is deleted, as Apple requires.
    apple_refresh_token: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deletion_requested_at: Mapped[datetime | None]
    purged_at: Mapped[datetime | None]


class DeviceSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class EmailCode(Base):
    """The latest sign-in code of an address. Neither the address nor the code is stored."""

    __tablename__ = "email_codes"

    email_digest: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class SocialIdentity(Base):
    __tablename__ = "social_identities"

    provider: Mapped[SocialProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
