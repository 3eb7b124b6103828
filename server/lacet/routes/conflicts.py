"""The rules that merge a device's write with the stored route, as docs/sync.md describes them."""

from collections.abc import Collection, Sequence
from enum import Enum, auto
from uuid import UUID

from lacet.enums import Language
from lacet.routes.enums import Visibility
from lacet.routes.schemas import MAX_NAME_LENGTH

VISIBILITIES_BY_PRIVACY = (Visibility.PRIVATE, Visibility.LINK, Visibility.PUBLIC)
CONFLICT_COPY_SUFFIXES = {Language.FR: " (copie en conflit)", Language.EN: " (conflict copy)"}


class EditStatus(Enum):
    ALREADY_RECORDED = auto()
    FAST_FORWARD = auto()
    CONFLICT = auto()


def classify_edits(
    edit_ids: Sequence[UUID], current_edit_id: UUID, recorded_edit_ids: Collection[UUID]
) -> EditStatus:
    """`edit_ids` holds the device's last synced id, then one id for each of its local changes."""
    if edit_ids[-1] in recorded_edit_ids:
        return EditStatus.ALREADY_RECORDED
    if current_edit_id in edit_ids:
        return EditStatus.FAST_FORWARD
    return EditStatus.CONFLICT


def select_more_private(first: Visibility, second: Visibility) -> Visibility:
    return min(first, second, key=VISIBILITIES_BY_PRIVACY.index)


def build_conflict_copy_name(name: str, language: Language) -> str:
    suffix = CONFLICT_COPY_SUFFIXES[language]
    return name[: MAX_NAME_LENGTH - len(suffix)].rstrip() + suffix
