from sqlalchemy.orm import Mapped, mapped_column

from lacet.database import Base


class TrailCell(Base):
    """The edges that one region has in one cell of the grid, in the binary form of `Edges`."""

    __tablename__ = "trail_cells"

    cell_id: Mapped[int] = mapped_column(primary_key=True)
    region: Mapped[str] = mapped_column(primary_key=True)
    records: Mapped[bytes]
    points: Mapped[bytes]
