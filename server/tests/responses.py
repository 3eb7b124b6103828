from werkzeug.test import TestResponse


def get_error(response: TestResponse) -> tuple[int, str | None]:
    """Return the status and the error code, to compare both in one assertion."""
    return response.status_code, (response.get_json(silent=True) or {}).get("code")
