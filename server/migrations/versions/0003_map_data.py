"""Create the trail network, the elevation rasters and the place index."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import TSVECTOR

revision = "0003_map_data"
down_revision = "0002_routes"


def upgrade() -> None:
    op.create_table(
        "trail_cells",
        sa.Column("cell_id", sa.Integer(), primary_key=True),
        sa.Column("region", sa.Text(), primary_key=True),
        sa.Column("records", sa.LargeBinary(), nullable=False),
        sa.Column("points", sa.LargeBinary(), nullable=False),
    )
    op.create_table(
        "elevation_rasters",
        sa.Column("id", sa.Integer(), primary_key=True),
        sa.Column("region", sa.Text(), nullable=False, unique=True),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("resolution_m", sa.Double(), nullable=False),
        sa.Column("west", sa.Double(), nullable=False),
        sa.Column("south", sa.Double(), nullable=False),
        sa.Column("east", sa.Double(), nullable=False),
        sa.Column("north", sa.Double(), nullable=False),
    )
    op.create_table(
        "places",
        sa.Column("region", sa.Text(), primary_key=True),
        sa.Column("source_id", sa.Text(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("lexemes", TSVECTOR(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("elevation_m", sa.Integer()),
        sa.Column("importance", sa.Double(), nullable=False),
    )
    op.create_index(
        "ix_places_lexemes",
        "places",
        ["lexemes"],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table("place_words", sa.Column("word", sa.Text(collation="C"), primary_key=True))


def downgrade() -> None:
    op.drop_table("place_words")
    op.drop_table("places")
    op.drop_table("elevation_rasters")
    op.drop_table("trail_cells")
