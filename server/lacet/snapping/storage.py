"""Reads and writes the cells of the trail network."""

from collections.abc import Iterable

from sqlalchemy import ARRAY, Integer, any_, delete, literal, select, text

from lacet.database import db
from lacet.map_data.bulk_copy import copy_rows
from lacet.snapping.cells import group_edges_by_cell
from lacet.snapping.edges import Edges
from lacet.snapping.models import TrailCell

CREATE_CHUNKS = text(
    "CREATE TEMPORARY TABLE trail_chunks"
    " (id bigserial, cell_id integer, records bytea, points bytea) ON COMMIT DROP"
)
MERGE_CHUNKS = text(
    """
    INSERT INTO trail_cells (cell_id, region, records, points)
    SELECT cell_id, :region, string_agg(records, '' ORDER BY id), string_agg(points, '' ORDER BY id)
    FROM trail_chunks
    GROUP BY cell_id
    """
)


def load_edges(cell_ids: list[int]) -> Edges:
    rows = db.session.execute(
        select(TrailCell.records, TrailCell.points)
        .where(TrailCell.cell_id == any_(literal(cell_ids, ARRAY(Integer))))
        .order_by(TrailCell.cell_id, TrailCell.region)
    ).all()
    return Edges.from_bytes((row.records for row in rows), (row.points for row in rows))


def replace_edges(region: str, batches: Iterable[Edges]) -> int:
    """Replace the cells of `region` in the current transaction and return their count.

    Batches come in no geographic order, so PostgreSQL sorts their chunks by cell, on disk.
    """
    db.session.execute(CREATE_CHUNKS)
    copy_rows(
        "COPY trail_chunks (cell_id, records, points) FROM STDIN",
        (
            (cell_id, edges.records.tobytes(), edges.points.tobytes())
            for batch in batches
            for cell_id, edges in group_edges_by_cell(batch)
        ),
    )
    db.session.execute(delete(TrailCell).where(TrailCell.region == region))
    return db.session.connection().execute(MERGE_CHUNKS, {"region": region}).rowcount
