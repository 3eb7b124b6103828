"""`python -m dev.write_openapi [--check]`. Needs no database, Redis or settings."""

import json

import click

from dev.settings import SERVER_DIRECTORY
from lacet.app import LacetApi

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


@click.command()
@click.option("--check", is_flag=True, help="Write nothing, and fail if the file is out of date.")
def write_openapi(check: bool) -> None:
    """Write openapi.json from the views and their schemas."""
    content = json.dumps(LacetApi().spec, indent=2, sort_keys=True) + "\n"
    if not check:
        OPENAPI_PATH.write_text(content)
    elif OPENAPI_PATH.read_text() != content:
        raise click.ClickException("openapi.json is out of date: run `npm run generate:api`")


if __name__ == "__main__":
    write_openapi()
