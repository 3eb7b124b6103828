"""Create users, device sessions, email codes and social identities."""

import sqlalchemy as sa
from alembic import op

revision = "0001_accounts"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), unique=True),
        sa.Column("display_name", sa.Text()),
        sa.Column("photo_key", sa.Text(), index=True),
        sa.Column("units", sa.String(32), nullable=False),
        sa.Column("last_route_revision", sa.BigInteger(), nullable=False),
        sa.Column("privacy_trim_radius_m", sa.Integer(), nullable=False),
        sa.Column("apple_refresh_token", sa.Text()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True)),
        sa.Column("purged_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "ix_users_awaiting_purge",
        "users",
        ["deletion_requested_at"],
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL AND purged_at IS NULL"),
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "email_codes",
        sa.Column("email_digest", sa.Text(), primary_key=True),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "social_identities",
        sa.Column("provider", sa.String(32), primary_key=True),
        sa.Column("subject", sa.Text(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, index=True),
    )


def downgrade() -> None:
    for table_name in ("social_identities", "email_codes", "device_sessions", "users"):
        op.drop_table(table_name)
