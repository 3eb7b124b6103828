"""Reads and writes the cells of the trail network."""

from collections.abc import Iterable

from sqlalchemy import delete, text

from lacet.database import db
from lacet.map_data.bulk_transfer import copy_rows, fetch_binary_rows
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
    rows = fetch_binary_rows(
        "SELECT records, points FROM trail_cells WHERE cell_id = ANY(%s) ORDER BY cell_id, region",
        [cell_ids],
    )
    return Edges.from_bytes((records for records, _ in rows), (points for _, points in rows))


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
