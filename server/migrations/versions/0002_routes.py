"""Create routes, their tracks and edit ids, community listings and media."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0002_routes"
down_revision = "0001_accounts"


def upgrade() -> None:
    op.create_table(
        "routes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("owner_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("conflict_route_id", sa.Uuid()),
        sa.Column("content_edit_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sport", sa.String(32), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("point_count", sa.Integer(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("climb_m", sa.Double()),
        sa.Column("descent_m", sa.Double()),
        sa.Column("duration_s", sa.Double()),
        sa.Column("bbox", sa.ARRAY(sa.Double()), nullable=False),
        sa.Column("start_geohash", sa.Text(), nullable=False),
        sa.Column("source_route_id", sa.Uuid()),
        sa.Column("file_key", sa.Text()),
        sa.Column("photo_keys", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.Column("visibility_edit_id", sa.Uuid(), nullable=False),
        sa.Column("visibility", sa.String(32), nullable=False),
        sa.Column("is_privacy_trim_enabled", sa.Boolean(), nullable=False),
        sa.Column("share_token", sa.Text(), unique=True),
        sa.UniqueConstraint("owner_id", "revision"),
    )
    op.create_index(
        "ix_routes_awaiting_purge",
        "routes",
        ["deleted_at"],
        postgresql_where=sa.text("deleted_at IS NOT NULL AND point_count > 0"),
    )
    op.create_table(
        "route_tracks",
        build_route_id_column(),
        sa.Column("points_json", sa.Text(), nullable=False),
        sa.Column("waypoints_json", sa.Text(), nullable=False),
    )
    op.create_table(
        "route_edits", build_route_id_column(), sa.Column("edit_id", sa.Uuid(), primary_key=True)
    )
    op.create_table(
        "community_listings",
        build_route_id_column(),
        sa.Column("start_geohash", sa.Text(collation="C"), nullable=False),
        sa.Column("start_lat", sa.Double(), nullable=False),
        sa.Column("start_lon", sa.Double(), nullable=False),
        sa.Column("sport", sa.String(32), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("climb_m", sa.Double()),
        sa.Column("descent_m", sa.Double()),
        sa.Column("bbox", sa.ARRAY(sa.Double()), nullable=False),
        sa.Column("preview_polyline", sa.Text(), nullable=False),
    )
    op.create_index(
        "ix_community_listings_start_geohash",
        "community_listings",
        ["start_geohash"],
        postgresql_include=["start_lat", "start_lon", "sport", "distance_m", "climb_m", "route_id"],
    )
    op.create_table(
        "media",
        sa.Column("key", sa.Text(), primary_key=True),
        sa.Column("owner_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("referenced_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purged_at", sa.DateTime(timezone=True)),
    )


def downgrade() -> None:
    for table_name in ("media", "community_listings", "route_edits", "route_tracks", "routes"):
        op.drop_table(table_name)


def build_route_id_column() -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey("routes.id", ondelete="CASCADE")
    return sa.Column("route_id", sa.Uuid(), foreign_key, primary_key=True)
