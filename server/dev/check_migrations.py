"""`python -m dev.check_migrations`: fails if the models differ from the migrated schema."""

import alembic.command
from alembic.util import CommandError

from dev.databases import build_alembic_config, create_temporary_database


def check_migrations() -> None:
    with create_temporary_database() as database_url:
        try:
            alembic.command.check(build_alembic_config(database_url))
        except CommandError as error:
            raise SystemExit(str(error)) from None


if __name__ == "__main__":
    check_migrations()
